import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarToggle } from '@/hooks/today/useCalendar';
import { Toggle } from '../form/Toggle';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';

export function CalendarSetting(): ReactNode {
  const { t } = useTranslation();
  const { isOn, set } = useCalendarToggle();
  return (
    <Section title={t('calendar.title')}>
      <Panel>
        <Toggle
          label={t('calendar.toggle')}
          hint={t('calendar.private')}
          value={isOn}
          onChange={set}
        />
      </Panel>
    </Section>
  );
}
