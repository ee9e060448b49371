import type { Colors, Tone } from '../theme';

export type ColorName = 'text' | 'secondaryText' | 'onSolid' | 'toastAction' | Tone;

export function resolveColor(colors: Colors, name: ColorName): string {
  switch (name) {
    case 'text':
    case 'secondaryText':
    case 'onSolid':
    case 'toastAction':
      return colors[name];
    default:
      return colors.tones[name].text;
  }
}
