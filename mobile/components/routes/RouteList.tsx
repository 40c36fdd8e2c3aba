import { hasPin, legsM, type Point } from '@shelfround/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStop } from '@/services/entities/plans';
import { formatDistance } from '@/utils/distance';
import { ReorderList, type ReorderListProps } from '../data/ReorderList';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props<T> = Omit<ReorderListProps<T>, 'nameOf' | 'renderItem'> & { start: Point | null };

/** Numbered stops that can be reordered, each with the leg that leads to it. */
export function RouteList<T extends RouteStop>({ start, ...list }: Props<T>): ReactNode {
  const legs = legsM(list.items, start);
  return (
    <ReorderList
      {...list}
      nameOf={({ name }) => name}
      renderItem={(stop, index) => <StopLines stop={stop} number={index + 1} legM={legs[index]} />}
    />
  );
}

const StopLines = memo(function StopLines({
  stop,
  number,
  legM,
}: {
  stop: RouteStop;
  number: number;
  legM: number | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const leg = typeof legM === 'number' ? formatDistance(legM) : '';
  return (
    <>
      <Text variant="strong" numberOfLines={1}>
        {t('routes.numbered', { number, name: stop.name })}
      </Text>
      <Row>
        <Stack flex={1}>
          <Text variant="small" color="muted" numberOfLines={1}>
            {stop.address}
          </Text>
        </Stack>
        <Text variant="label" color={hasPin(stop) ? 'muted' : 'warning'}>
          {hasPin(stop) ? leg : t('routes.noPin')}
        </Text>
      </Row>
    </>
  );
});
