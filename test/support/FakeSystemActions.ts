import type { SystemActions } from '../../src/platform/SystemActions';

export class FakeSystemActions implements SystemActions {
  clipboardText = '';
  appSettingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];

  async readClipboard(): Promise<string> {
    return this.clipboardText;
  }

  async writeClipboard(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  setAppearance(): void {}

  playHaptic(): void {}
}
