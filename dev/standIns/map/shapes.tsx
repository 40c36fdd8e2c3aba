import type { Point } from '@shelfround/domain';
import type { ReactNode, SVGProps } from 'react';
import type { MapAreaProps, MapLineProps } from '@/services/device/MapView';
import { useCamera } from './cameraContext';
import { toPixel } from './projection';

function Shape({ lines, ...look }: { lines: Point[][] } & SVGProps<SVGPathElement>): ReactNode {
  const camera = useCamera();
  const paths = lines
    .map((line) => line.map((point) => toPixel(camera, point)))
    .map((pixels) => `M${pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}`);
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    >
      <path d={paths.join(' ')} fillRule="evenodd" strokeLinejoin="round" {...look} />
    </svg>
  );
}

export function Area({ outline, holes, color, fill }: MapAreaProps): ReactNode {
  return <Shape lines={[outline, ...holes]} stroke={color} fill={fill} />;
}

export function Line({ points, color }: MapLineProps): ReactNode {
  return <Shape lines={[points]} stroke={color} strokeWidth={3} fill="none" />;
}
