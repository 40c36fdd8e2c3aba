import type { SlotResult } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Row, Stack } from '../layout/Stack';
import { Chip } from '../ui/Chips';
import { Text } from '../ui/Text';

type Props = {
  name: string;
  result: SlotResult | undefined;
  onMark(compliant: boolean): unknown;
  onCamera(): void;
};

/** The chosen slot: what belongs there, and whether it is right. */
export function SlotVerdict({ name, result, onMark, onCamera }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <Row gap="xs">
        <Chip
          role="radio"
          icon="close"
          label={t('planograms.wrong')}
          selected={result?.compliant === false}
          onPress={() => onMark(false)}
        />
        <Stack flex={1}>
          <Chip
            role="radio"
            icon="check"
            label={t('planograms.compliant')}
            selected={result?.compliant}
            onPress={() => onMark(true)}
          />
        </Stack>
        <IconButton
          kind="secondary"
          icon="add-a-photo"
          label={t('planograms.slotPhoto')}
          disabled={!result}
          onPress={onCamera}
        />
      </Row>
    </Stack>
  );
}
