import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { MENU } from '@/navigation/menu';
import { radius, space, themedStyles } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The role's own work, one tap from Today. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { role } = useProfile().user;
  return (
    <Row align="stretch" style={styles.grid}>
      {MENU.filter(({ onTodayFor }) => onTodayFor?.includes(role)).map(
        ({ screen, icon, label }) => (
          <Touchable
            key={screen}
            onPress={() => navigation.navigate(screen as never)}
            style={styles.tile}
          >
            <Icon name={icon} size={20} />
            <Text variant="label" style={styles.label}>
              {t(label)}
            </Text>
          </Touchable>
        ),
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
