import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomersScreen } from '@/app/customers/CustomersScreen';
import { MapScreen } from '@/app/map/MapScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TodayScreen } from '@/app/today/TodayScreen';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { countUnsent } from '@/services/core/outbox/status';
import { fontSize, usePalette } from '@/styles/theme';

type TabName = 'Today' | 'Map' | 'Customers' | 'Settings';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarLabel: title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'muted'} />,
  };
}

export function Tabs(_: StaticScreenProps<{ screen: TabName } | undefined>): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const failed = useLocalQuery(countUnsent).data?.failed;
  return (
    <Tab.Navigator
      screenOptions={{
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontSize: fontSize.xs },
        tabBarIconStyle: { height: 24 },
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={tab(t('today.title'), 'today')} />
      <Tab.Screen name="Map" component={MapScreen} options={tab(t('map.title'), 'map')} />
      <Tab.Screen
        name="Customers"
        component={CustomersScreen}
        options={tab(t('customers.title'), 'storefront')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ ...tab(t('settings.title'), 'settings'), tabBarBadge: failed || undefined }}
      />
    </Tab.Navigator>
  );
}
