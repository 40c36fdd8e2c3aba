import { Refusal } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { describeError } from '@/services/core/errors';
import { Banner } from '../ui/Banner';

export function BluetoothFault({ fault }: { fault: unknown }): ReactNode {
  const { t } = useTranslation();
  const isDenied =
    fault instanceof Refusal && ['bluetooth_denied', 'bluetooth_noLocation'].includes(fault.code);
  const allow = { label: t('bluetooth.allow'), onPress: async () => Linking.openSettings() };
  return (
    <Banner
      tone="warning"
      icon="bluetooth-disabled"
      message={describeError(fault)}
      action={isDenied ? allow : undefined}
    />
  );
}
