import type { Box } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, usePalette, type Tone } from '@/styles/theme';
import { Touchable, type Action } from '../buttons/Touchable';
import { Icon, type IconName } from '../ui/Icon';

type Props = Partial<Action> & { box: Box; tone: Tone; icon?: IconName; selected?: boolean };

/** A slot on a planogram's image. It is placed in shares of the image, so it holds at any zoom. */
export function SlotBox({ box, tone, icon, selected = false, label, onPress }: Props): ReactNode {
  const colors = usePalette();
  const frame: ViewStyle = {
    left: `${box.x * 100}%`,
    top: `${box.y * 100}%`,
    width: `${box.w * 100}%`,
    height: `${box.h * 100}%`,
    borderWidth: selected ? 3 : tone === 'danger' ? 2 : 1,
    borderColor: colors[selected ? 'primary' : tone],
  };
  const ground = { backgroundColor: colors[`${tone}Tint`] };
  const content = (
    <>
      <View
        style={[styles.wash, selected ? { backgroundColor: colors.primary } : icon && ground]}
      />
      <View style={[styles.inner, { borderColor: ground.backgroundColor }]} />
      {icon && (
        <View style={[styles.mark, ground]}>
          <Icon name={icon} size={12} color={tone} />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={[styles.box, frame]}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={[styles.box, frame]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'flex-end', overflow: 'hidden' },
  wash: { position: 'absolute', inset: 0, opacity: 0.3 },
  // A light line beside the dark one, so that the outline shows on any picture.
  inner: { position: 'absolute', inset: 0, borderWidth: StyleSheet.hairlineWidth },
  mark: { borderBottomLeftRadius: radius.xs },
});
