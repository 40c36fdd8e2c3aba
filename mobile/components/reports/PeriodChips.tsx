import { addMonths, monthOf, monthRange, type DayRange } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import type { Filtering } from '@/hooks/reports/useReportFilter';
import { addDays } from '@/utils/days';
import { formatShortDay } from '@/utils/format';
import { DayDialog } from '../dialogs/DayDialog';
import { Chips } from '../ui/Chips';

const PERIODS = ['today', 'week', 'month', 'lastMonth'] as const;
type Choice = (typeof PERIODS)[number] | 'other';

export function PeriodChips({ filter: { from, to }, change }: Filtering): ReactNode {
  const { t } = useTranslation();
  const today = useCompanyToday();
  const [isPicking, setIsPicking] = useState(false);
  const ranges: Record<(typeof PERIODS)[number], DayRange> = {
    today: { from: today, to: today },
    week: { from: addDays(today, -6), to: today },
    month: monthRange(monthOf(today)),
    lastMonth: monthRange(addMonths(monthOf(today), -1)),
  };
  const chosen = PERIODS.find((period) => ranges[period].from === from && ranges[period].to === to);
  const usual = PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }));
  const days =
    from === to
      ? formatShortDay(from)
      : t('campaigns.days', { from: formatShortDay(from), to: formatShortDay(to) });

  return (
    <>
      <Chips<Choice>
        key={String(!chosen)}
        choices={
          chosen
            ? [...usual, { value: 'other', label: t('reports.day') }]
            : [{ value: 'other', label: days }, ...usual]
        }
        value={chosen ?? 'other'}
        onChange={(choice) => (choice === 'other' ? setIsPicking(true) : change(ranges[choice]))}
      />
      {isPicking && (
        <DayDialog
          title={t('reports.day')}
          day={chosen ? today : from}
          onPick={(day) => change({ from: day, to: day })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
