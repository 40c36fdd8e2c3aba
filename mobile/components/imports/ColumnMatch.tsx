import type { ImportOutline } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, space } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Panel } from '../layout/Panel';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type Props = {
  label: string;
  columns: ImportOutline['columns'];
  heading: string | null;
  isNeeded: boolean;
  onChange(heading: string | null): void;
};

/** One of our fields, and the file's column that fills it. */
export function ColumnMatch({ label, columns, heading, isNeeded, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shown = heading ?? t(isNeeded ? 'imports.chooseColumn' : 'imports.leftOut');
  const sample = columns.find((column) => column.heading === heading)?.samples.find(Boolean);

  function choose(chosen: string | null): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Text style={styles.label}>{label}</Text>
        <View style={styles.column}>
          <Text
            variant={heading || isNeeded ? 'label' : 'small'}
            color={heading ? 'accent' : isNeeded ? 'warning' : 'muted'}
            align="right"
            numberOfLines={1}
          >
            {shown}
          </Text>
          {sample ? (
            <Text variant="small" color="muted" align="right" numberOfLines={1}>
              {sample}
            </Text>
          ) : null}
        </View>
        <Icon name="expand-more" color="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('imports.columnFor', { field: label })} onClose={() => setIsOpen(false)}>
          <Panel>
            {[{ heading: null, samples: [] }, ...columns].map((column) => (
              <Item
                key={column.heading ?? ''}
                title={column.heading ?? t('imports.leaveOut')}
                subtitle={column.samples.filter(Boolean).join(' · ').slice(0, 120)}
                end={column.heading === heading && <Icon name="check" />}
                onPress={() => choose(column.heading)}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: space.xs,
  },
  label: { maxWidth: '55%' },
  column: { flex: 1 },
});
