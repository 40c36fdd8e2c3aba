import { MAX_CONTACTS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerForm } from '@/hooks/customers/useCustomerForm';
import { Button } from '../buttons/Button';
import { TextField } from '../form/TextField';
import { Section } from '../layout/Section';

export function ContactFields({ control }: Pick<CustomerForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={t('customers.contactNumber', { number: index + 1 })}
          action={{ label: t('common.remove'), onPress: () => remove(index) }}
        >
          <TextField
            control={control}
            name={`contacts.${index}.name`}
            label={t('customers.contactName')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('customers.phone')}
            keyboardType="phone-pad"
            optional
          />
          <TextField
            control={control}
            name={`contacts.${index}.email`}
            label={t('customers.email')}
            keyboardType="email-address"
            autoCapitalize="none"
            optional
          />
        </Section>
      ))}
      <Button
        kind="secondary"
        icon="person-add"
        label={t('customers.addContact')}
        disabled={fields.length >= MAX_CONTACTS}
        onPress={() => append({ name: '', phone: '', email: '' })}
      />
    </>
  );
}
