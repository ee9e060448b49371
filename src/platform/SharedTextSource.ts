import type { Unsubscribe } from '../core/async/Emitter';

export interface SharedTextSource {
  /** Reports each text shared to Pretap exactly once, including the one that started the app. */
  subscribe(listener: (text: string) => void): Unsubscribe;
}
