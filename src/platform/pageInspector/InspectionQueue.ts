import { Emitter, type Unsubscribe } from '../../core/async/Emitter';
import { buildWrapperDocument } from '../../core/page/sandbox/buildWrapperDocument';
import { ObservationAccumulator } from '../../core/page/sandbox/ObservationAccumulator';
import { SANDBOX_TIMING } from '../../core/page/sandbox/sandboxLimits';
import { parseUrl } from '../../core/url/parseUrl';
import type { PageInspection, PageInspectionRequest } from '../PageInspector';

/** The page that the sandbox view runs now. Its callbacks do nothing once its inspection has ended. */
export interface SandboxSession {
  id: number;
  wrapperDocument: string;
  onMessage: (message: unknown) => void;
  onCrash: () => void;
}

interface QueueEntry {
  request: PageInspectionRequest;
  accumulator: ObservationAccumulator;
  timers: ReturnType<typeof setTimeout>[];
  handleAbort: () => void;
  resolve: (inspection: PageInspection) => void;
}

/** Runs inspections one at a time. Its timers are outside the sandbox, so a hung page cannot stop them. */
export class InspectionQueue {
  private readonly sessionChanges = new Emitter();
  /** The first entry is running, and the others are waiting. */
  private entries: QueueEntry[] = [];
  private session: SandboxSession | null = null;
  private nextSessionId = 1;
  private isHostMounted = false;

  readonly subscribe = this.sessionChanges.subscribe;
  readonly getSession = (): SandboxSession | null => this.session;

  /** Call when the host mounts, and call the result when it unmounts. */
  registerHost(): Unsubscribe {
    this.isHostMounted = true;
    return () => {
      this.isHostMounted = false;
      // In reverse, so that ending the running entry starts no other.
      for (const entry of [...this.entries].reverse()) this.finishEntry(entry, 'unavailable');
    };
  }

  inspectPage(request: PageInspectionRequest): Promise<PageInspection> {
    return new Promise((resolve) => {
      const entry: QueueEntry = {
        request,
        accumulator: new ObservationAccumulator(),
        timers: [setTimeout(() => this.finishEntry(entry, 'timeout'), request.timeoutMs)],
        handleAbort: () => this.finishEntry(entry, 'cancelled'),
        resolve,
      };
      this.entries.push(entry);
      request.signal.addEventListener('abort', entry.handleAbort);
      if (request.signal.aborted) this.finishEntry(entry, 'cancelled');
      else if (!this.isHostMounted) this.finishEntry(entry, 'unavailable');
      else if (this.entries.length === 1) this.startEntry(entry);
    });
  }

  private startEntry(entry: QueueEntry): void {
    const pageUrl = parseUrl(entry.request.url);
    if (!pageUrl) return this.finishEntry(entry, 'unavailable');
    entry.timers.push(setTimeout(() => this.finishEntry(entry, 'timeout'), SANDBOX_TIMING.maxRunTimeMs));
    this.setSession({
      id: this.nextSessionId++,
      wrapperDocument: buildWrapperDocument(pageUrl, entry.request.html),
      onMessage: (message) => this.handleMessage(entry, message),
      onCrash: () => this.finishEntry(entry, 'crashed'),
    });
  }

  private handleMessage(entry: QueueEntry, message: unknown): void {
    if (entry !== this.entries[0]) return;
    const outcome = entry.accumulator.addMessage(message);
    if (outcome !== 'pending') this.finishEntry(entry, outcome === 'done' ? 'completed' : 'crashed');
  }

  private finishEntry(entry: QueueEntry, status: PageInspection['status']): void {
    const index = this.entries.indexOf(entry);
    if (index === -1) return;
    this.entries.splice(index, 1);
    for (const timer of entry.timers) clearTimeout(timer);
    entry.request.signal.removeEventListener('abort', entry.handleAbort);
    entry.resolve({ status, observations: entry.accumulator.observations });
    if (index > 0) return;
    this.setSession(null);
    if (this.entries[0]) this.startEntry(this.entries[0]);
  }

  private setSession(session: SandboxSession | null): void {
    this.session = session;
    this.sessionChanges.emit();
  }
}
