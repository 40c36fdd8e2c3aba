import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Stack';
import { PhotoViewer, type PhotoActions } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

type Props = PhotoActions & { ids: readonly string[]; children?: ReactNode };

/** Photos by attachment id, each opening at full size. It fetches those that this phone lacks. */
export function PhotoRow({ ids, children, ...actions }: Props): ReactNode {
  const { t } = useTranslation();
  const [openAt, setOpenAt] = useState<number>();
  const openId = openAt === undefined ? undefined : ids.at(openAt);
  return (
    <Row style={styles.row}>
      {ids.map((id, index) => (
        <Thumbnail
          key={id}
          id={id}
          label={t('media.numbered', { number: index + 1 })}
          onPress={() => setOpenAt(index)}
        />
      ))}
      {children}
      {openId && (
        <PhotoViewer
          id={openId}
          {...actions}
          onEdited={() => setOpenAt(-1)}
          onClose={() => setOpenAt(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' } });
