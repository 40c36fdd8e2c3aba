import { hasPin, legsM, type Point } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStop } from '@/services/entities/plans';
import { formatDistance } from '@/utils/distance';
import { ReorderList, type ReorderListProps } from '../data/ReorderList';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props<T> = Omit<ReorderListProps<T>, 'nameOf' | 'renderItem'> & { start: Point | null };

/** Numbered stops that can be reordered, each with the leg that leads to it. */
export function RouteList<T extends RouteStop>({ start, ...list }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const legs = legsM(list.items, start);

  function legTo(stop: T, index: number): string {
    if (!hasPin(stop)) return t('routes.noPin');
    const leg = legs[index];
    return typeof leg === 'number' ? formatDistance(leg) : '';
  }

  return (
    <ReorderList
      {...list}
      nameOf={({ name }) => name}
      renderItem={(stop, index) => (
        <>
          <Text variant="strong" numberOfLines={1}>
            {t('routes.numbered', { number: index + 1, name: stop.name })}
          </Text>
          <Row>
            <Stack flex={1}>
              <Text variant="small" color="muted" numberOfLines={1}>
                {stop.address}
              </Text>
            </Stack>
            <Text variant="label" color={hasPin(stop) ? 'muted' : 'warning'}>
              {legTo(stop, index)}
            </Text>
          </Row>
        </>
      )}
    />
  );
}
