import {
  isAvailabilityQuestion,
  QUESTION_TYPES,
  questionSchema,
  type Question,
} from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { ChoiceField } from '../form/ChoiceField';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { ToggleField } from '../form/Toggle';
import { Row } from '../layout/Stack';

export type QuestionDraft = z.input<typeof questionSchema>;

type Props = {
  draft: QuestionDraft;
  onSave(question: Question): void;
  onRemove?(): void;
  onClose(): void;
};

function linesOf(text: string): string[] {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
}

export function QuestionSheet({ draft, onSave, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(questionSchema, draft);
  const [type, perProduct] = useWatch({ control, name: ['type', 'perProduct'] });
  const options = useController({ control, name: 'options' });
  const [typedOptions, setTypedOptions] = useState(draft.options?.join('\n') ?? '');
  const optionsError = [options.fieldState.error].flat().find(Boolean)?.message;

  function save(question: Question): void {
    onSave({
      ...question,
      options: type === 'choice' ? question.options : null,
      goal: type === 'share_of_shelf' ? question.goal : null,
      availability: isAvailabilityQuestion(question),
    });
    onClose();
  }

  function remove(): void {
    onRemove?.();
    onClose();
  }

  return (
    <Sheet title={t(onRemove ? 'questions.edit' : 'questions.new')} onClose={onClose}>
      <TextField control={control} name="label" label={t('questions.label')} />
      <ChoiceField
        control={control}
        name="type"
        label={t('questions.type')}
        choices={QUESTION_TYPES.map((value) => ({ value, label: t(`questions.types.${value}`) }))}
      />
      {type === 'choice' && (
        <Field
          label={t('questions.options')}
          hint={t('questions.optionsHint')}
          error={optionsError}
        >
          <Input
            aria-label={t('questions.options')}
            multiline
            invalid={Boolean(optionsError)}
            value={typedOptions}
            onChangeText={(text) => {
              setTypedOptions(text);
              options.field.onChange(linesOf(text));
            }}
          />
        </Field>
      )}
      {type === 'share_of_shelf' && (
        <NumberField
          control={control}
          name="goal"
          label={t('questions.goal')}
          hint={t('questions.goalHint')}
          optional
        />
      )}
      <View>
        <ToggleField control={control} name="perProduct" label={t('questions.perProduct')} />
        {type === 'bool' && perProduct && (
          <ToggleField
            control={control}
            name="availability"
            label={t('questions.availability')}
            hint={t('questions.availabilityHint')}
          />
        )}
      </View>
      <Row gap="md">
        {onRemove && <Button flex={1} kind="danger" label={t('common.remove')} onPress={remove} />}
        <Button flex={2} label={t('common.done')} onPress={() => handleSubmit(save)()} />
      </Row>
    </Sheet>
  );
}
