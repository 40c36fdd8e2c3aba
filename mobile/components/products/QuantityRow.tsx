import type { Product } from '@shelfround/domain';
import { memo, type ReactNode } from 'react';
import { radius, space, themedStyles } from '@/styles/theme';
import { Stepper } from '../form/Stepper';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = {
  product: Product;
  detail: string;
  qty: number;
  max?: number;
  onChange(product: Product, qty: number): void;
};

/** A product with its stepper. With a stable `onChange`, a tap redraws this row alone. */
export const QuantityRow = memo(function QuantityRow({
  product,
  detail,
  qty,
  max,
  onChange,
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
      </Stack>
      <Stepper
        name={product.name}
        value={qty}
        max={max}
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
