import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';
import { Toast, ToastContext } from './Toast';

type Props = {
  title: string;
  onClose(): void;
  /** Full height, for content that scrolls by itself. */ fill?: boolean;
  children: ReactNode;
};

/** A dialog at the bottom, within a thumb's reach. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, fill, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const hasError = use(ToastContext)?.tone === 'danger';
  return (
    <Overlay
      transparent
      label={title}
      onClose={onClose}
      style={[styles.scrim, { paddingTop: top + space.xxxl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, fill && styles.grow, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.grow}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {fill ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </View>
      {hasError && <Toast />}
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  grow: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
}));
