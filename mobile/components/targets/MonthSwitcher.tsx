import { addMonths } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, themedStyles } from '@/styles/theme';
import { formatMonth } from '@/utils/format';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = { month: string; onChange(month: string): unknown };

export function MonthSwitcher({ month, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = (count: number): void => void onChange(addMonths(month, count));
  return (
    <Row style={styles.bar}>
      <IconButton icon="chevron-left" label={t('kpis.previousMonth')} onPress={() => step(-1)} />
      <Text variant="strong" color="accent">
        {formatMonth(month)}
      </Text>
      <IconButton icon="chevron-right" label={t('kpis.nextMonth')} onPress={() => step(1)} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { justifyContent: 'space-between', borderRadius: radius.md, backgroundColor: colors.tint },
}));
