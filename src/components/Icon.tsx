import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors } from '../theme';
import { resolveColor, type ColorName } from './resolveColor';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(useColors(), color)} />;
}
