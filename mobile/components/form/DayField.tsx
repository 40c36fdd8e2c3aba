import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/core/useToday';
import { formatDate } from '@/utils/format';
import { DayDialog } from '../dialogs/DayDialog';
import { Field, type Bound } from './Field';
import { Select } from './Input';

export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelling
}: Bound<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const day = field.value as string | null | undefined;
  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <Select
        label={labelling.label}
        icon="event"
        value={day ? formatDate(day) : undefined}
        placeholder={t('common.choose')}
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DayDialog
          title={labelling.label}
          day={day ?? today}
          onPick={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
