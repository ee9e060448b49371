import type { IconName } from '../../components/Icon';
import { formatCount } from '../../core/text/formatCount';
import type { LimitName } from '../../hooks/settings/useLimitSettings';

interface LimitDefinition {
  title: string;
  icon: IconName;
  explanation: string;
  unit: string;
  presets: number[];
}

export const LIMIT_DEFINITIONS: Record<LimitName, LimitDefinition> = {
  timeoutSec: {
    title: 'Timeout',
    icon: 'timer',
    explanation: 'How long a full scan waits for a site before it gives up. Raise it on a slow connection.',
    unit: 'second',
    presets: [5, 10, 15, 20, 30],
  },
  maxRedirects: {
    title: 'Maximum redirects',
    icon: 'shuffle',
    explanation:
      'How many times a link may pass you on to another address. Needing more counts as a warning sign.',
    unit: 'redirect',
    presets: [1, 3, 5, 10, 15],
  },
  retentionDays: {
    title: 'Keep history for',
    icon: 'time',
    explanation: 'Older scans and actions are deleted from this phone. Your IOC lists always stay.',
    unit: 'day',
    presets: [7, 30, 90, 180, 365],
  },
};

/** "15 seconds" */
export function formatLimit(limitName: LimitName, value: number): string {
  return formatCount(value, LIMIT_DEFINITIONS[limitName].unit);
}

export function formatHistoryItemCount(count: number): string {
  return formatCount(count, 'history item');
}
