import type { Unsubscribe } from '../../src/core/async/Emitter';
import type { SharedTextSource } from '../../src/platform/SharedTextSource';

export class FakeSharedTextSource implements SharedTextSource {
  private listener: ((text: string) => void) | null = null;
  private readonly pendingTexts: string[] = [];

  subscribe(listener: (text: string) => void): Unsubscribe {
    this.listener = listener;
    for (const text of this.pendingTexts.splice(0)) listener(text);
    return () => {
      this.listener = null;
    };
  }

  /** Text shared before the app subscribes is held, as on a cold start. */
  shareText(text: string): void {
    if (this.listener) this.listener(text);
    else this.pendingTexts.push(text);
  }
}
