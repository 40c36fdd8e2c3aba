import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CustomerForm } from '@/hooks/customers/useCustomerForm';
import { weekdayName } from '@/utils/schedule';
import { Field } from '../form/Field';
import { Row } from '../layout/Stack';
import { Chip, Chips } from '../ui/Chips';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL_WEEKS = [1, 2, 4];

/** When the planner proposes the customer. */
export function ScheduleFields({ control }: Pick<CustomerForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const setWeekdays = useController({ control, name: 'visitWeekdays' }).field.onChange;
  const setWeeks = useController({ control, name: 'visitEveryWeeks' }).field.onChange;
  const [chosen = [], given] = useWatch({ control, name: ['visitWeekdays', 'visitEveryWeeks'] });
  const weeks = given ?? (chosen.length > 0 ? 1 : null);
  const frequencies = [...new Set([...USUAL_WEEKS, weeks ?? 1])].map((count) => ({
    value: count,
    label: t('schedule.every', { count }),
  }));

  function chooseWeeks(count: number | null): void {
    setWeeks(count);
    if (count === null) setWeekdays([]);
  }

  return (
    <>
      <Field label={t('schedule.weekdays')} optional>
        <Row style={styles.days}>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday)}
              selected={chosen.includes(weekday)}
              onPress={() =>
                void setWeekdays(
                  WEEKDAYS.filter((one) => chosen.includes(one) !== (one === weekday)),
                )
              }
            />
          ))}
        </Row>
      </Field>
      <Field label={t('schedule.frequency')} hint={t('schedule.hint')}>
        <Chips
          wrap
          choices={[{ value: null, label: t('schedule.none') }, ...frequencies]}
          value={weeks}
          onChange={chooseWeeks}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ days: { flexWrap: 'wrap', rowGap: 0 } });
