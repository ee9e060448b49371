export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  timeoutSec: number;
  maxRedirects: number;
  retentionDays: number;
  appearance: Appearance;
  hasCompletedOnboarding: boolean;
}

export const SETTING_RANGES = {
  timeoutSec: { min: 5, max: 30 },
  maxRedirects: { min: 1, max: 15 },
  retentionDays: { min: 7, max: 365 },
} as const;

export const DEFAULT_SETTINGS: Settings = {
  timeoutSec: 15,
  maxRedirects: 10,
  retentionDays: 90,
  appearance: 'system',
  hasCompletedOnboarding: false,
};
