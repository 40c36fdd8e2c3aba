import { piecesOf, type Polygon } from '@shelfround/domain';
import { memo, type ReactNode } from 'react';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import type { MapComponent } from '@/services/device/MapView';
import { listBorders } from '@/services/entities/borders';
import { usePalette } from '@/styles/theme';

type OnMap = Pick<MapComponent, 'Area'>;

export function Border({ Area, polygon }: OnMap & { polygon: Polygon }): ReactNode {
  const colors = usePalette();
  return piecesOf(polygon).map((rings, index) => {
    const [outline = [], ...holes] = rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng })));
    return (
      <Area key={index} outline={outline} holes={holes} color={colors.primary} fill={colors.area} />
    );
  });
}

/** The borders of the user's territories. */
export const Borders = memo(function Borders({ Area }: OnMap): ReactNode {
  return useLocalQuery(listBorders).data?.map(
    ({ id, polygon }) => polygon && <Border key={id} Area={Area} polygon={polygon} />,
  );
});
