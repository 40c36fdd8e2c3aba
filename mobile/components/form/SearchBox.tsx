import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Input } from './Input';

type Props = { label: string; value: string; onChange(value: string): void };

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      end={
        value ? (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        ) : null
      }
    />
  );
}
