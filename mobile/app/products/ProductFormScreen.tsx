import type { StaticScreenProps } from '@react-navigation/native';
import { productSchema, type Product } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { Row } from '@/components/layout/Stack';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useProfile, useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import {
  createProduct,
  deleteProduct,
  findProduct,
  updateProduct,
} from '@/services/entities/products';

const schema = productSchema.omit({ id: true, updatedAt: true, deleted: true });

export function ProductFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findProduct}>
      {(product) => <ProductForm product={product} />}
    </WithRecord>
  );
}

function ProductForm({ product }: { product: Product | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { company } = useProfile();
  const form = useSchemaForm(schema, product ?? { name: '', sku: '', unit: '' });
  const { control } = form;
  return (
    <FormScreen
      title={t(product ? 'products.edit' : 'products.new')}
      form={form}
      onSave={(values, changes) =>
        product ? updateProduct(store, product.id, changes) : createProduct(store, values)
      }
      deletion={
        product && {
          name: product.name,
          message: t('products.deleteMessage'),
          onDelete: () => deleteProduct(store, product),
        }
      }
    >
      {product && <RefusalBanner recordId={product.id} />}
      <TextField control={control} name="name" label={t('products.name')} />
      <TextField
        control={control}
        name="sku"
        label={t('products.sku')}
        autoCapitalize="characters"
      />
      <Row gap="md" align="flex-start">
        <NumberField
          control={control}
          name="price"
          label={t('products.price')}
          hint={t('products.priceHint')}
          decimals={company.digits}
          flex={1}
        />
        <TextField
          control={control}
          name="unit"
          label={t('products.unit')}
          hint={t('products.unitHint')}
          autoCapitalize="none"
          flex={1}
        />
      </Row>
      <TextField
        control={control}
        name="barcode"
        label={t('products.barcode')}
        autoCapitalize="none"
        nullable
      />
      <TextField control={control} name="category" label={t('products.category')} optional />
    </FormScreen>
  );
}
