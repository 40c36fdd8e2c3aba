import { useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  type ViewStyle,
  type StyleProp,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** iOS drops a dialog that opens while another is still closing, and never shows it. */
const IOS_CLOSING_MS = 100;

type Props = {
  label: string;
  transparent?: boolean;
  /** Called by Android's back button. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A dialog's window. It shares neither the app's gestures, nor its rotation, nor its room for the keyboard. */
export function Overlay({ label, transparent, onClose, style, children }: Props): ReactNode {
  const [isShown, setIsShown] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), IOS_CLOSING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      visible={isShown}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
