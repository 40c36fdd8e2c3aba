import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/core/useSyncState';
import { space, themedStyles } from '@/styles/theme';
import { Row } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" style={styles.strip}>
      <Icon name="cloud-off" size={14} color="neutral" />
      <Text variant="caption" color="neutral">
        {t('sync.offline')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.neutralTint },
}));
