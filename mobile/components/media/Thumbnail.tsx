import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useFileUri } from '@/hooks/media/useFileUri';
import { findAttachment, type ShownAttachment } from '@/services/entities/attachments';
import { radius, space, themedStyles } from '@/styles/theme';
import { Touchable, type Action } from '../buttons/Touchable';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';

const SIZE = 72;

/** Shown until the file is on the server. */
export function UploadPill({ state }: Pick<ShownAttachment, 'state'>): ReactNode {
  const { t } = useTranslation();
  if (state === 'uploaded') return null;
  return <Pill label={t(`media.${state}`)} tone={state === 'failed' ? 'danger' : 'warning'} />;
}

export function Thumbnail({
  id,
  label,
  onPress,
  size = SIZE,
}: Action & { id: string; size?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, isError } = useFileUri(id);
  const state = useLocalQuery(findAttachment, id).data?.state ?? 'uploaded';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={state === 'uploaded' ? undefined : t(`media.${state}`)}
      onPress={onPress}
      style={[styles.tile, { width: size, height: size }]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isError ? 'cloud-off' : 'image'} color="muted" />
      )}
      <View style={styles.badge}>
        <UploadPill state={state} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.neutralTint,
  },
  badge: { position: 'absolute', bottom: space.xs },
}));
