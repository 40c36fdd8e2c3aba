import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Field, type Bound } from './Field';
import { Input, type InputProps } from './Input';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  InputProps & {
    /** Empty text is saved as null. */
    nullable?: boolean;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  flex,
  nullable,
  ...input
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field {...{ label, hint, flex }} optional={optional ?? nullable} error={error?.message}>
      <Input
        {...input}
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={(text) => onChange(nullable && !text ? null : text)}
        onBlur={onBlur}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isShown}
      end={
        <IconButton
          icon={isShown ? 'visibility-off' : 'visibility'}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
