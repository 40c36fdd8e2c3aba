import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileUri } from '@/hooks/media/useFileUri';
import { space } from '@/styles/theme';
import { QueryState } from '../data/QueryState';
import { Stack } from '../layout/Stack';
import { ZoomableImage } from '../media/ZoomableImage';
import { Banner } from '../ui/Banner';

/** Slots over their image, or alone if it is missing: a mandatory check must never be impossible. */
export function ShelfPicture({
  imageId,
  children,
}: {
  imageId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const file = useFileUri(imageId);
  if (file.data)
    return (
      <ZoomableImage uri={file.data} label={t('planograms.shelf')}>
        {children}
      </ZoomableImage>
    );
  if (!file.isFetched) return <QueryState query={file} />;
  return (
    <Stack flex={1} style={styles.bare}>
      <Banner tone="warning" icon="hide-image" message={t('planograms.noImage')} />
      <View style={styles.fill}>{children}</View>
    </Stack>
  );
}

const styles = StyleSheet.create({ bare: { padding: space.sm }, fill: { flex: 1 } });
