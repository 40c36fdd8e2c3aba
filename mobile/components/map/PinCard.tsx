import { useNavigation } from '@react-navigation/native';
import { distanceM, SELLERS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/context/device';
import { useProfile } from '@/context/session';
import { usePosition } from '@/hooks/map/usePosition';
import { useTodayPins } from '@/hooks/map/useTodayPins';
import type { Pin } from '@/services/entities/pins';
import { space } from '@/styles/theme';
import { formatDistance } from '@/utils/distance';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';
import { CheckInButton } from '../visits/CheckInButton';
import { VisitPill } from '../visits/VisitPill';

export function PinCard({ pin }: { pin: Pin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections } = useDevice();
  const { user } = useProfile();
  const position = usePosition();
  const status = useTodayPins().find(({ id }) => id === pin.id)?.status;
  return (
    <Panel>
      <View style={styles.content}>
        <Item
          title={pin.name}
          subtitle={pin.address}
          end={
            <Stack gap="xs" align="flex-end">
              {status && <VisitPill status={status} />}
              {position && <Text variant="label">{formatDistance(distanceM(position, pin))}</Text>}
            </Stack>
          }
          onPress={() => navigation.navigate('Customer', { id: pin.id })}
        />
        <Row>
          <Button
            flex={1}
            kind="secondary"
            icon="directions"
            label={t('map.directions')}
            onPress={() => openDirections(pin)}
          />
          {SELLERS.includes(user.role) && <CheckInButton flex={1} customerId={pin.id} />}
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
