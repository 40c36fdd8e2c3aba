import { quantity, returnableQty, returnSchema, returnValue } from '@shelfround/domain';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useProfile, useSession } from '@/context/session';
import { findProduct } from '@/services/entities/products';
import { findSale, listReturnInvoices, type ReturnValues } from '@/services/entities/returns';
import { useSteadyQuery } from '../core/useLocalQuery';
import { useSchemaForm } from '../core/useSchemaForm';

const formSchema = returnSchema.pick({
  customerId: true,
  productId: true,
  qty: true,
  reason: true,
  invoiceId: true,
  note: true,
});

type ReturnForm = {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, ReturnValues>;
  productId: string | undefined;
  /** How many the chosen invoice has left. Null is no limit. */
  returnable: number | null;
  isTooMany: boolean;
  value: number | null;
  chooseProduct(productId: string): Promise<void>;
};

export function useReturnForm(start: { customerId: string; invoiceId?: string }): ReturnForm {
  const { store } = useSession();
  const { company } = useProfile();
  const { customerId } = start;
  const form = useSchemaForm(formSchema, {
    customerId,
    invoiceId: start.invoiceId ?? null,
    qty: 1,
    note: '',
  });
  const { productId, invoiceId = null, qty = 0 } = useWatch({ control: form.control });
  const product = useSteadyQuery(findProduct, productId ?? '').data;
  const sale = useSteadyQuery(findSale, invoiceId).data ?? null;
  const returnable = product ? returnableQty(product.id, sale) : null;
  const isTooMany = returnable !== null && qty > returnable;
  const isAllowed = quantity.safeParse(qty).success && !isTooMany;

  return {
    form,
    productId,
    returnable,
    isTooMany,
    value: product && isAllowed ? returnValue(product, qty, sale, company.digits) : null,
    async chooseProduct(id) {
      form.setValue('productId', id, { shouldDirty: true, shouldValidate: true });
      if (start.invoiceId || form.getFieldState('invoiceId').isDirty) return;
      const invoices = await listReturnInvoices(store, { customerId, productId: id });
      form.setValue('invoiceId', invoices.find(({ lines }) => lines.length > 0)?.id ?? null);
    },
  };
}
