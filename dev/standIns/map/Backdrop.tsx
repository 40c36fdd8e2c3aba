import { useId, type ReactNode } from 'react';
import Svg, { G, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '@/styles/theme';
import type { Camera } from './projection';

const TILE = 256;

/** Invented streets and parks, which move with the camera as tiles would. */
export function Backdrop({ camera: { left, top, scale } }: { camera: Camera }): ReactNode {
  const colors = usePalette();
  const id = useId();
  const stretch = 2 ** (Math.log2(scale) % 1);
  const size = TILE * stretch;
  return (
    <Svg width="100%" height="100%">
      <Pattern
        id={id}
        patternUnits="userSpaceOnUse"
        x={-left % size}
        y={-top % size}
        width={size}
        height={size}
      >
        <G transform={`scale(${stretch})`}>
          <Path fill={colors.successTint} d="M72 40h48v56H72zM168 184h56v40h-56z" />
          <Path
            fill="none"
            stroke={colors.surface}
            strokeWidth={1.5}
            d="M0 96h256M0 184h256M24 140h144M120 224h136M0 224h24M72 0v184M120 0v256M168 40v216M224 96v160M224 0v40"
          />
          <Path fill="none" stroke={colors.surface} strokeWidth={5} d="M0 40h256M24 0v256" />
        </G>
      </Pattern>
      <Rect width="100%" height="100%" fill={colors.neutralTint} />
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
