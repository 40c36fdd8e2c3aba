import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { Panel } from '../layout/Panel';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  message?: string;
  /** The usual reasons, each one tap. */
  reasons: readonly string[];
  onGive(reason: string): Promise<unknown>;
  onClose(): void;
};

/** Asks why. If `onGive` fails the sheet stays open, with what was typed. */
export function ReasonSheet({ title, message, reasons, onGive, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');

  async function give(reason: string): Promise<void> {
    await onGive(reason);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <Text color="muted">{message}</Text> : null}
      <Panel>
        {reasons.map((reason) => (
          <Item key={reason} title={reason} onPress={() => give(reason)} />
        ))}
      </Panel>
      <Field label={t('reasons.other')}>
        <Input
          aria-label={t('reasons.other')}
          maxLength={500}
          value={typed}
          onChangeText={setTyped}
        />
      </Field>
      <Button
        label={t('reasons.give')}
        disabled={!typed.trim()}
        onPress={() => give(typed.trim())}
      />
    </Sheet>
  );
}
