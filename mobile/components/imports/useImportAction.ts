import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { Action } from '../buttons/Touchable';

/** What an empty list offers an admin beside adding records one by one. */
export function useImportAction(): Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useProfile().user.role === 'admin'
    ? { label: t('imports.offer'), onPress: () => navigation.navigate('Import') }
    : undefined;
}
