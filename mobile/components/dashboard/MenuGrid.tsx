import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { MenuEntry } from '@/navigation/menu';
import { column, radius, space, themedStyles } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WAITING_WORK } from './waitingWork';

const LEAST_CELL_WIDTH = 160;

/** Menu entries as tiles: two across a phone, four across a tablet, and fewer with large text. */
export function MenuGrid({ entries }: { entries: readonly MenuEntry[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const across = Math.floor(Math.min(width, column.maxWidth) / fontScale / LEAST_CELL_WIDTH) || 1;
  return (
    <View style={styles.grid}>
      {entries.map(({ screen, icon, label }) => {
        const Waiting = WAITING_WORK[screen];
        const tile = (note?: string): ReactNode => (
          <Touchable
            aria-label={t(label)}
            accessibilityHint={note}
            onPress={() => navigation.navigate(screen as never)}
            style={styles.tile}
          >
            <Icon name={icon} size={22} />
            <View style={styles.texts}>
              <Text variant="label">{t(label)}</Text>
              {note ? (
                <Text variant="caption" color="warning">
                  {note}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
        return (
          <View key={screen} style={[styles.cell, { width: `${100 / across}%` }]}>
            {Waiting ? <Waiting>{tile}</Waiting> : tile()}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
