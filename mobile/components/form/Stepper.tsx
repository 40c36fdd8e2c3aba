import { MAX_QUANTITY } from '@shelfround/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fontSize, radius, space, themedStyles, TOUCH_SIZE, usePalette } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../ui/Text';
import { TextBox } from './TextBox';

const INPUT_WIDTH = 50;

type Props = {
  /** What is being counted, for screen readers. */ name: string;
  value: number;
  max?: number;
  onChange(value: number): void;
  /** From `useFaults`. */
  onFault?(): () => void;
};

/** A whole quantity from 0, stepped or typed. */
export function Stepper({ name, value, max = MAX_QUANTITY, onChange, onFault }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useRecyclingState('', [name]);
  const beforeTyping = useRef(value);
  const isAllowed = (text: string): boolean => /^\d*$/.test(text) && Number(text) <= max;
  const isRefused = !isAllowed(typed);
  useEffect(() => (isRefused ? onFault?.() : undefined), [isRefused, onFault]);

  function step(by: number): void {
    setTyped('');
    onChange((beforeTyping.current = value + by));
  }

  function type(text: string): void {
    setTyped(text);
    // The 1234 typed on the way to 12345 was never meant.
    onChange(isAllowed(text) ? Number(text) : beforeTyping.current);
  }

  return (
    <View style={styles.stepper}>
      <Row gap="xs">
        <IconButton
          icon="remove"
          kind="secondary"
          label={t('common.less', { name })}
          disabled={value <= 0}
          onPress={() => step(-1)}
        />
        <TextBox
          aria-label={t('common.quantityOf', { name })}
          value={isRefused || Number(typed) === value ? typed : String(value || '')}
          onFocus={() => (beforeTyping.current = value)}
          onChangeText={type}
          placeholder="0"
          placeholderTextColor={usePalette().muted}
          keyboardType="number-pad"
          selectTextOnFocus
          style={[styles.input, isRefused && styles.invalid]}
        />
        <IconButton
          icon="add"
          kind={value ? 'primary' : 'secondary'}
          label={t('common.more', { name })}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Row>
      {isRefused && (
        <Text role="alert" variant="caption" color="danger" align="center">
          {t('common.quantityRange', { max })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: { width: INPUT_WIDTH + 2 * (TOUCH_SIZE + space.xs) },
  input: {
    width: INPUT_WIDTH,
    height: TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    fontSize: fontSize.md,
    fontWeight: '600',
    textAlign: 'center',
    color: colors.text,
  },
  invalid: { borderColor: colors.danger, color: colors.danger },
}));
