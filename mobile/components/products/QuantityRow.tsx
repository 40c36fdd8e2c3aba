import type { Product } from '@shelfround/domain';
import { memo, type ReactNode } from 'react';
import { radius, space, themedStyles } from '@/styles/theme';
import { Stepper } from '../form/Stepper';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = {
  product: Product;
  detail: string;
  /** Stands out under the detail. */
  remark?: string;
  qty: number;
  max?: number;
  onChange(product: Product, qty: number): void;
  onFault?(): () => void;
};

/** A product with its stepper. With a stable `onChange`, a tap redraws this row alone. */
export const QuantityRow = memo(function QuantityRow({
  product,
  detail,
  remark,
  qty,
  max,
  onChange,
  onFault,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row style={[styles.row, qty > 0 && styles.chosen]}>
      <Stack flex={1} gap="xs">
        <Text variant="label" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
        {remark ? (
          <Text variant="caption" color="accent">
            {remark}
          </Text>
        ) : null}
      </Stack>
      <Stepper
        name={product.name}
        value={qty}
        max={max}
        onFault={onFault}
        onChange={(next) => onChange(product, next)}
      />
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    padding: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary },
}));
