import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../../theme';

/** A 320 × 320 canvas that scales to its parent, with the halo that all three illustrations share. */
export function IllustrationFrame({ children }: { children: ReactNode }): ReactElement {
  const { onSolid } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 320">
      <Circle cx={160} cy={160} r={154} fill={onSolid} opacity={0.06} />
      <Circle cx={160} cy={160} r={116} fill={onSolid} opacity={0.08} />
      {children}
    </Svg>
  );
}

export function Sparkle({ x, y, scale = 1 }: { x: number; y: number; scale?: number }): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-9Q1.5-1.5 9 0 1.5 1.5 0 9-1.5 1.5-9 0-1.5-1.5 0-9Z"
      fill={useColors().onSolid}
      opacity={0.7}
    />
  );
}
