import type { IconName } from '../../components/Icon';
import type { ShieldState } from '../../core/model/shield';
import type { Tone } from '../../theme';

interface ShieldStateStyle {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  chipLabel: string;
}

/** One table for the Shield screen and Home's chip, so that the two agree. */
export const SHIELD_STATE_STYLES: Record<ShieldState, ShieldStateStyle> = {
  on: {
    icon: 'shield-checkmark',
    tone: 'safe',
    title: 'Shield is on',
    subtitle: 'Watching for risky links',
    chipLabel: 'Shield on',
  },
  off: {
    icon: 'shield-outline',
    tone: 'neutral',
    title: 'Shield is off',
    subtitle: 'Links aren’t being checked',
    chipLabel: 'Shield off',
  },
  needsAccess: {
    icon: 'shield-half',
    tone: 'suspicious',
    title: 'Shield needs access',
    subtitle: 'Links aren’t checked yet',
    chipLabel: 'Needs access',
  },
  accessRevoked: {
    icon: 'shield-outline',
    tone: 'malicious',
    title: 'Shield is off',
    subtitle: 'Links aren’t being checked',
    chipLabel: 'Shield off',
  },
  disconnected: {
    icon: 'shield-half',
    tone: 'malicious',
    title: 'Shield has stopped',
    subtitle: 'Links aren’t being checked',
    chipLabel: 'Shield stopped',
  },
  alertsBlocked: {
    icon: 'notifications-off',
    tone: 'suspicious',
    title: 'Shield can’t warn you',
    subtitle: 'Links are still being checked',
    chipLabel: 'Warnings off',
  },
  unavailable: {
    icon: 'shield-outline',
    tone: 'neutral',
    title: 'Not available on iPhone',
    subtitle: 'Apple doesn’t let any app read another app’s notifications.',
    chipLabel: 'No shield',
  },
};
