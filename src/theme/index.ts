export type { Colors, Tone } from './colors';
export { createStyles } from './createStyles';
export { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { useColors } from './ThemeContext';
export { fontFamilies, typography, type TextVariant } from './typography';
