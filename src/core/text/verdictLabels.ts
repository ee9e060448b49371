import type { Verdict } from '../model/scan';

export const VERDICT_LABELS: Record<Verdict, string> = {
  safe: 'Safe',
  suspicious: 'Suspicious',
  malicious: 'Malicious',
  unknown: 'Unknown',
};
