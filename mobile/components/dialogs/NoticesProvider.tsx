import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { NoticesContext, type Notices, type Question } from '@/context/notices';
import { describeError } from '@/services/core/errors';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Stack';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';
import { Toast, ToastContext, type ToastMessage } from './Toast';

type Asked = Question & { resolve(agreed: boolean): void };

export function NoticesProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [asked, setAsked] = useState<Asked | null>(null);

  const notices = useMemo<Notices>(
    () => ({
      notify: (message) => setToast({ message, tone: 'success' }),
      notifyError: (error) => setToast({ message: describeError(error), tone: 'danger' }),
      confirm: (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.tone === 'danger' ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(agreed: boolean): void {
    asked?.resolve(agreed);
    setAsked(null);
  }

  return (
    <NoticesContext value={notices}>
      <ToastContext value={toast}>
        {children}
        <Toast />
        {asked && (
          <Sheet title={asked.title} onClose={() => answer(false)}>
            <Text color="muted">{asked.message}</Text>
            <Row gap="md">
              <Button
                flex={1}
                kind="neutral"
                label={asked.cancel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                flex={1}
                kind={asked.destructive ? 'danger' : 'primary'}
                label={asked.action}
                onPress={() => answer(true)}
              />
            </Row>
          </Sheet>
        )}
      </ToastContext>
    </NoticesContext>
  );
}
