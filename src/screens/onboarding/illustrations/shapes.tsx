import type { ReactElement } from 'react';
import { G, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { fontFamilies, useColors } from '../../../theme';

interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A card with a soft shadow. */
export function Panel({ cornerRadius = 18, ...bounds }: Bounds & { cornerRadius?: number }): ReactElement {
  const { card, shadow } = useColors();
  return (
    <>
      <Rect {...bounds} y={bounds.y + 6} rx={cornerRadius} fill={shadow} />
      <Rect {...bounds} rx={cornerRadius} fill={card} />
    </>
  );
}

/** Stands for a line of text. */
export function TextBar({ fill, ...bounds }: Omit<Bounds, 'height'> & { fill?: string }): ReactElement {
  const { border } = useColors();
  return <Rect {...bounds} height={8} rx={4} fill={fill ?? border} />;
}

/** `size` is in canvas units, so it is no text size of the theme. */
export function Lettering({
  size,
  family = 'bold',
  ...textProps
}: TextProps & { size: number; family?: keyof typeof fontFamilies }): ReactElement {
  return <Text fontFamily={fontFamilies[family]} fontSize={size} {...textProps} />;
}

/** A warning triangle, 22 units wide, centered on `x` and `y`. */
export function WarningSign({
  x,
  y,
  fill,
  markColor,
}: {
  x: number;
  y: number;
  fill: string;
  markColor: string;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M0-8 9 7.5H-9Z" fill={fill} stroke={fill} strokeWidth={4} />
      <Path d="M0-3V2M0 5.8v.1" stroke={markColor} strokeWidth={2.4} />
    </G>
  );
}
