import type { StaticScreenProps } from '@react-navigation/native';
import { ASSET_CONDITIONS, tradeAssetSchema, type TradeAsset } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { BarcodeScanner } from '@/components/camera/BarcodeScanner';
import { CUSTOMERS } from '@/components/dialogs/pickerSources';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { createAsset, deleteAsset, findAsset, updateAsset } from '@/services/entities/tradeAssets';

const schema = tradeAssetSchema.omit({
  id: true,
  updatedAt: true,
  lastAuditAt: true,
  deleted: true,
});

export function AssetFormScreen({
  route,
}: StaticScreenProps<{ id?: string; customerId?: string }>): ReactNode {
  const { id, customerId } = route.params;
  return (
    <WithRecord id={id} find={findAsset}>
      {(asset) => <AssetForm asset={asset} customerId={customerId} />}
    </WithRecord>
  );
}

function AssetForm({ asset, customerId }: { asset?: TradeAsset; customerId?: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [isScanning, setIsScanning] = useState(false);
  const form = useSchemaForm(
    schema,
    asset ?? { customerId, type: '', barcode: '', serial: '', condition: 'ok' },
  );
  const { control } = form;

  function fillBarcode(code: string): void {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <FormScreen
      title={t(asset ? 'assets.edit' : 'assets.new')}
      form={form}
      onSave={(values, changes) =>
        asset ? updateAsset(store, asset, changes) : createAsset(store, values)
      }
      deletion={
        asset && {
          name: asset.type,
          message: t('assets.deleteMessage'),
          onDelete: () => deleteAsset(store, asset),
        }
      }
    >
      {asset && <RefusalBanner recordId={asset.id} />}
      <TextField
        control={control}
        name="type"
        label={t('assets.type')}
        hint={t('assets.typeHint')}
      />
      <PickerField
        control={control}
        name="customerId"
        label={t('assets.customer')}
        source={CUSTOMERS}
      />
      <TextField
        control={control}
        name="barcode"
        label={t('assets.barcode')}
        autoCapitalize="characters"
        end={
          <IconButton
            icon="qr-code-scanner"
            label={t('assets.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <TextField
        control={control}
        name="serial"
        label={t('assets.serial')}
        autoCapitalize="characters"
        optional
      />
      <ChoiceField
        control={control}
        name="condition"
        label={t('assets.condition')}
        choices={ASSET_CONDITIONS.map((value) => ({
          value,
          label: t(`assets.conditions.${value}`),
        }))}
      />
      {isScanning && <BarcodeScanner onScan={fillBarcode} onClose={() => setIsScanning(false)} />}
    </FormScreen>
  );
}
