import { stockFigure } from '@shelfround/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Item } from '../data/Item';
import { NumberInput } from '../form/NumberInput';

type Props = {
  name: string;
  detail: string;
  counted: number | null;
  onChange(counted: number | null): void;
  onFault(): () => void;
};

/** Unlike a stepper it can be empty, since "not counted" is not "none there". */
export function CountRow({ name, detail, counted, onChange, onFault }: Props): ReactNode {
  const { t } = useTranslation();
  const [refused, setRefused] = useRecyclingState<number | null>(null, [name]);
  const isRefused = refused !== null;
  useEffect(() => (isRefused ? onFault() : undefined), [isRefused, onFault]);

  function enter(value: number | null): void {
    const isFigure = value === null || stockFigure.safeParse(value).success;
    setRefused(isFigure ? null : value);
    onChange(isFigure ? value : null);
  }

  return (
    <Item
      title={name}
      subtitle={isRefused ? t('validation.wholeNumber') : detail}
      end={
        <View style={styles.figure}>
          <NumberInput
            aria-label={t('stock.countOf', { name })}
            keyboardType="number-pad"
            selectTextOnFocus
            invalid={isRefused}
            value={refused ?? counted}
            onChange={enter}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ figure: { width: 96 } });
