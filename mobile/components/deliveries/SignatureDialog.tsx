import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { drawSignature } from '@/services/core/media/flatten';
import type { FileContent } from '@/services/core/media/heldFiles';
import { column, space } from '@/styles/theme';
import type { Stroke } from '@/utils/drawing';
import { Button } from '../buttons/Button';
import { FullDialog } from '../dialogs/FullDialog';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';
import { SignaturePad } from './SignaturePad';

type Props = {
  summary: string;
  onSign(signature: FileContent, signerName: string): Promise<unknown>;
  onClose(): void;
};

/** Nothing here scrolls, so a stroke of the pen cannot be taken for a swipe. */
export function SignatureDialog({ summary, onSign, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [signerName, setSignerName] = useState('');
  const isBlank = strokes.length === 0;
  return (
    <FullDialog
      title={t('deliveries.signature')}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            flex={1}
            kind="neutral"
            label={t('deliveries.clear')}
            disabled={isBlank}
            onPress={() => setStrokes([])}
          />
          <Button
            flex={2}
            label={t('deliveries.confirm')}
            disabled={isBlank}
            onPress={async () => onSign(drawSignature(strokes), signerName)}
          />
        </Row>
      }
    >
      <Stack gap="lg" style={styles.content}>
        <Text variant="heading">{summary}</Text>
        <Field label={t('deliveries.signer')}>
          <Input
            aria-label={t('deliveries.signer')}
            autoCapitalize="words"
            maxLength={200}
            value={signerName}
            onChangeText={setSignerName}
          />
        </Field>
        <Field label={t('deliveries.signHere')}>
          <SignaturePad strokes={strokes} onChange={setStrokes} />
        </Field>
      </Stack>
    </FullDialog>
  );
}

const styles = StyleSheet.create({ content: { ...column, maxWidth: 520, padding: space.lg } });
