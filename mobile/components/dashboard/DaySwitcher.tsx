import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { addDays } from '@/utils/days';
import { formatWeekday } from '@/utils/format';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { DayDialog } from '../dialogs/DayDialog';
import { Row } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = { day: string; today: string; onChange(day: string): void };

export function DaySwitcher({ day, today, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const nearby = {
    [addDays(today, -1)]: t('today.yesterday'),
    [today]: t('today.title'),
    [addDays(today, 1)]: t('today.tomorrow'),
  };

  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('today.previousDay')}
        onPress={() => onChange(addDays(day, -1))}
      />
      <Touchable
        accessibilityHint={t('today.chooseDay')}
        onPress={() => setIsPicking(true)}
        style={styles.day}
      >
        <Text variant="strong" color="accent" align="center">
          {[nearby[day], formatWeekday(day)].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('today.nextDay')}
        onPress={() => onChange(addDays(day, 1))}
      />
      {isPicking && (
        <DayDialog
          title={t('today.chooseDay')}
          day={day}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderRadius: radius.md, backgroundColor: colors.tint },
  day: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
}));
