import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { chunks, type ReportedPhoto, type ReportFilter } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { ListScreen } from '@/components/data/ListScreen';
import { Row } from '@/components/layout/Stack';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Thumbnail } from '@/components/media/Thumbnail';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { Text } from '@/components/ui/Text';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';
import { column, space, TOUCH_SIZE } from '@/styles/theme';
import { formatShortDay } from '@/utils/format';

const LEAST_TILE = 150;

export function GalleryScreen({ route }: StaticScreenProps<ReportFilter | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filtering = useReportFilter(route.params);
  const list = useReportList<ReportedPhoto>('/reports/photos', filtering.filter);
  const [openId, setOpenId] = useState<string>();
  const width = Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.lg;
  const across = Math.max(2, Math.floor(width / LEAST_TILE));
  const size = (width - (across - 1) * space.sm) / across;
  const rows =
    list.query.data &&
    [...chunks(list.query.data, across)].map((photos, index) => ({ id: String(index), photos }));

  function openSource({ visitId, customerId }: ReportedPhoto): void {
    if (visitId) navigation.navigate('VisitReview', { id: visitId });
    else navigation.navigate('Customer', { id: customerId });
  }

  return (
    <>
      <ListScreen
        title={t('gallery.title')}
        list={{ ...list, query: { ...list.query, data: rows } }}
        filters={
          <>
            <PeriodChips {...filtering} />
            <ScopeChips {...filtering} />
          </>
        }
        empty={{
          icon: 'photo-library',
          title: t('gallery.emptyTitle'),
          message: t('reports.emptyMessage'),
        }}
        renderItem={({ photos }) => (
          <Row align="flex-start">
            {photos.map((photo) => (
              <View key={photo.id} style={{ width: size }}>
                <Thumbnail
                  id={photo.id}
                  size={size}
                  label={t('gallery.photoAt', { name: photo.customerName })}
                  onPress={() => setOpenId(photo.id)}
                />
                <Touchable onPress={() => openSource(photo)} style={styles.caption}>
                  <Text variant="label" color="accent" numberOfLines={1}>
                    {photo.customerName}
                  </Text>
                  <Text
                    variant="small"
                    color="muted"
                    numberOfLines={1}
                  >{`${formatShortDay(photo.at)} · ${photo.userName}`}</Text>
                </Touchable>
              </View>
            ))}
          </Row>
        )}
      />
      {openId && <PhotoViewer id={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ caption: { minHeight: TOUCH_SIZE, justifyContent: 'center' } });
