import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { getSetup, type SetupStep } from '@/services/entities/setup';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';

const SCREENS = {
  company: 'Company',
  territories: 'Territories',
  products: 'Products',
  customers: 'Customers',
  users: 'Users',
  locations: 'Locations',
} as const;

/** Leads an admin from an empty system to the first order, and then goes away. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const done = useLocalQuery(getSetup).data;
  // The company's settings have defaults, so they alone do not keep the list open.
  if (!done || Object.values({ ...done, company: true }).every(Boolean)) return null;
  return (
    <Section title={t('setup.title')}>
      <Panel>
        {(Object.keys(done) as SetupStep[]).map((step) => (
          <Item
            key={step}
            icon={done[step] ? 'check-circle' : 'radio-button-unchecked'}
            iconColor={done[step] ? 'success' : 'muted'}
            title={t(`setup.steps.${step}.name`)}
            subtitle={t(done[step] ? 'setup.done' : `setup.steps.${step}.hint`)}
            onPress={() => navigation.navigate(SCREENS[step] as never)}
          />
        ))}
      </Panel>
    </Section>
  );
}
