import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';

type Guard = {
  /** Call once the work is saved, before leaving. */ lift(): void;
  isLifted(): boolean;
};

/** Asks before a screen with unsaved changes is left. */
export function useDiscardGuard(hasChanges: boolean): Guard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useNotices();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLifted.current) return navigation.dispatch(data.action);
    const question = {
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      destructive: true,
    };
    void confirm(question).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  return { lift: () => void (isLifted.current = true), isLifted: () => isLifted.current };
}
