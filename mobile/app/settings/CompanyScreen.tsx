import { companySettingsSchema } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { Panel } from '@/components/layout/Panel';
import { Section } from '@/components/layout/Section';
import { useProfile, useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { saveSettings } from '@/services/entities/settings';

const schema = companySettingsSchema.extend({ allowPause: z.boolean() });
const INVOICING = companySettingsSchema.shape.invoicing.unwrap().options;

export function CompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(schema, useProfile().company);
  const { control } = form;
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return (
    <FormScreen
      title={t('company.title')}
      form={form}
      onSave={(_, changes) => saveSettings(store, changes)}
    >
      <Section title={t('company.visits')}>
        <Panel>
          <ToggleField control={control} name="allowPause" label={t('company.allowPause')} />
        </Panel>
        <NumberField
          control={control}
          name="proximityRadiusM"
          label={t('company.radius')}
          hint={t('company.radiusHint')}
          keypad="whole"
        />
      </Section>
      <Section title={t('company.receipts')}>
        <TextField
          control={control}
          name="companyName"
          label={t('company.name')}
          autoCapitalize="words"
          optional
        />
        <TextField
          control={control}
          name="receiptFooter"
          label={t('company.footer')}
          multiline
          optional
        />
      </Section>
      <Section title={t('company.accounts')}>
        <TextField
          control={control}
          name="currency"
          label={t('company.currency')}
          hint={t('company.currencyHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          optional
        />
        <TextField
          control={control}
          name="timeZone"
          label={t('company.timeZone')}
          hint={t('company.timeZoneHint', { zone })}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          control={control}
          name="invoicing"
          label={t('company.invoicing')}
          choices={INVOICING.map((value) => ({ value, label: t(`company.invoicers.${value}`) }))}
        />
      </Section>
    </FormScreen>
  );
}
