import { useNavigation } from '@react-navigation/native';
import { distanceM, SELLERS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useToday } from '@/hooks/core/useToday';
import { usePosition } from '@/hooks/map/usePosition';
import { useTodayPins } from '@/hooks/map/useTodayPins';
import { listRound } from '@/services/entities/deliveries';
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
import { DirectionsButton } from './DirectionsButton';

export function PinCard({ pin }: { pin: Pin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const position = usePosition();
  const status = useTodayPins().find(({ id }) => id === pin.id)?.status;
  const delivery = useLocalQuery(listRound, useToday()).data?.find(
    (stop) => stop.customerId === pin.id && stop.status === 'assigned',
  );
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
          <DirectionsButton flex={1} to={pin} />
          {delivery ? (
            <Button
              flex={1}
              icon="local-shipping"
              label={t('deliveries.one')}
              onPress={() => navigation.navigate('Delivery', { id: delivery.id })}
            />
          ) : (
            SELLERS.includes(user.role) && <CheckInButton flex={1} customerId={pin.id} />
          )}
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
