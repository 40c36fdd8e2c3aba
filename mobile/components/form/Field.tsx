import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

export type Labelling = {
  label: string;
  hint?: string;
  optional?: boolean;
  /** Its share of a row's width. */ flex?: number;
};

/** The props of every field that is bound to a form. */
export type Bound<Values extends FieldValues, Output> = Labelling & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type Props = Labelling & { error?: string; children: ReactNode };

/** A label above an input, and its error or hint below. */
export function Field({ label, hint, optional, flex, error, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" flex={flex}>
      <Row>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="small" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
