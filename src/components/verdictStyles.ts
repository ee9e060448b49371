import type { Verdict } from '../core/model/scan';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

/** A verdict always shows as icon, word and color together. */
export const VERDICT_STYLES: Record<Verdict, { icon: IconName; tone: Tone }> = {
  safe: { icon: 'checkmark-circle', tone: 'safe' },
  suspicious: { icon: 'warning', tone: 'suspicious' },
  malicious: { icon: 'close-circle', tone: 'malicious' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
};
