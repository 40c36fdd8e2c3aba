import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTelemetry } from '@/context/telemetry';
import { useIsDark, usePalette } from '@/styles/theme';
import * as screens from './screens';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  screenOptions: { title: '', headerBackButtonDisplayMode: 'minimal' },
  screens: { Tabs: { screen: Tabs, options: { headerShown: false } }, ...screens },
});
type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Container = createStaticNavigation(RootStack);

/** With a visit in progress, the app reopens in it. */
export function Navigation({ openVisitId }: { openVisitId: string | undefined }): ReactNode {
  const telemetry = useTelemetry();
  const container = useNavigationContainerRef();
  const noteScreen = (): void => void telemetry.noteScreen(container.getCurrentRoute()?.name ?? '');
  const dark = useIsDark();
  const palette = usePalette();
  const theme = useMemo<Theme>(() => {
    const { accent, background, surface, text, border, danger } = palette;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary: accent, card: surface, notification: danger, background, text, border },
    };
  }, [dark, palette]);

  const routes = [
    { name: 'Tabs' },
    ...(openVisitId ? [{ name: 'Visit', params: { id: openVisitId } }] : []),
  ];
  return (
    <Container
      ref={container}
      onReady={noteScreen}
      onStateChange={noteScreen}
      theme={theme}
      initialState={{ routes }}
    />
  );
}
