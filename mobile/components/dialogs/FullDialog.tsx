import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedStyles } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';
import { Toast } from './Toast';

export type FullDialogProps = {
  title: string;
  onClose(): void;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A dialog that takes the whole screen, for the camera and for pictures. */
export function FullDialog({
  title,
  onClose,
  actions,
  footer,
  children,
}: FullDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={title} onClose={onClose} style={styles.dialog}>
      <View style={[styles.fill, insets]}>
        <Row gap="xs" style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </Row>
        <View style={styles.body}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
      <Toast />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: { backgroundColor: colors.surface },
  header: { padding: space.sm },
  fill: { flex: 1 },
  body: { flex: 1, overflow: 'hidden', paddingHorizontal: space.sm },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
