import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Doorway } from '@/components/layout/Doorway';
import { usePalette } from '@/styles/theme';

const PATIENCE_MS = 2000;

/** Takes over from the splash during a long migration, which would otherwise look like a hang. */
export function StartingScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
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
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </Doorway>
  );
}
