import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { fontSize, radius, space, themedStyles, usePalette } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextBox } from './TextBox';

export type InputProps = TextInputProps & {
  icon?: IconName;
  end?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

export function Input({ icon, end, invalid, onFocus, onBlur, ...rest }: InputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} size={20} color="muted" />}
      <TextBox
        placeholderTextColor={usePalette().muted}
        {...rest}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline]}
      />
      {end}
    </View>
  );
}

type SelectProps = {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  end?: ReactNode;
  invalid?: boolean;
  onPress(): unknown;
};

/** Looks like an input, but opens a picker. */
export function Select({
  label,
  value,
  placeholder,
  icon,
  end,
  invalid,
  onPress,
}: SelectProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={styles.select}
      >
        <Icon name={icon} size={20} color="muted" />
        <Text color={value ? 'text' : 'muted'} numberOfLines={1} style={styles.grow}>
          {value ?? placeholder}
        </Text>
        {!end && <Icon name="expand-more" color="muted" />}
      </Touchable>
      {end}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.sm,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingRight: space.sm,
    fontSize: fontSize.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 80, paddingVertical: space.md, textAlignVertical: 'top' },
  select: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 46,
    paddingRight: space.sm,
  },
  grow: { flex: 1 },
}));
