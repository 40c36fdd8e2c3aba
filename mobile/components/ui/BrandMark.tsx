import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import icon from '@/assets/icon.png';
import { radius } from '@/styles/theme';

export function BrandMark(): ReactNode {
  return <Image source={icon} alt="" style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 80, height: 80, borderRadius: radius.round },
});
