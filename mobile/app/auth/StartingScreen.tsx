import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Doorway } from '@/components/layout/Doorway';
import { Spinner } from '@/components/ui/Spinner';

const PATIENCE_MS = 2000;

/** Takes over from the splash during a long migration, which would otherwise look like a hang. */
export function StartingScreen(): ReactNode {
  const { t } = useTranslation();
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsLate(true);
      SplashScreen.hide();
    }, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;
  return (
    <Doorway title={t('sync.startingTitle')} message={t('sync.startingMessage')}>
      <Spinner />
    </Doorway>
  );
}
