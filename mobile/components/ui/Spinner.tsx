import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ViewStyle } from 'react-native';
import { usePalette } from '@/styles/theme';

export function Spinner({ style }: { style?: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={style}
    />
  );
}
