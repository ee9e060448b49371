import type { Appearance } from '../core/model/settings';

export interface SystemActions {
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  /** Hands an http or https URL to the browser. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens Pretap's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Makes the keyboard, the navigation bar and system dialogs match the app. */
  setAppearance(appearance: Appearance): void;
  playHaptic(kind: 'selection' | 'success' | 'warning' | 'error'): void;
}
