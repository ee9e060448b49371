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
  private readonly entries = new Set<QueueEntry>();
  private runningEntry: QueueEntry | null = null;
  private session: SandboxSession | null = null;
  private nextSessionId = 1;
  private isHostMounted = false;
  private isCoolingDown = false;

  readonly subscribe = this.sessionChanges.subscribe;
  readonly getSession = (): SandboxSession | null => this.session;

  /** Call when the host mounts, and call the result when it unmounts. */
  registerHost(): Unsubscribe {
    this.isHostMounted = true;
    return () => {
      this.isHostMounted = false;
      for (const entry of this.entries) this.finishEntry(entry, 'unavailable');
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
      this.entries.add(entry);
      request.signal.addEventListener('abort', entry.handleAbort);
      if (request.signal.aborted) this.finishEntry(entry, 'cancelled');
      else if (!this.isHostMounted) this.finishEntry(entry, 'unavailable');
      else this.startNextEntry();
    });
  }

  private startNextEntry(): void {
    const [entry] = this.entries;
    if (!entry || this.runningEntry || this.isCoolingDown) return;
    this.runningEntry = entry;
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
    if (entry !== this.runningEntry) return;
    const outcome = entry.accumulator.addMessage(message);
    if (outcome !== 'pending') this.finishEntry(entry, outcome === 'done' ? 'completed' : 'crashed');
  }

  private finishEntry(entry: QueueEntry, status: PageInspection['status']): void {
    if (!this.entries.delete(entry)) return;
    for (const timer of entry.timers) clearTimeout(timer);
    entry.request.signal.removeEventListener('abort', entry.handleAbort);
    entry.resolve({ status, observations: entry.accumulator.observations });
    if (entry === this.runningEntry) this.endSession();
  }

  private endSession(): void {
    this.runningEntry = null;
    this.isCoolingDown = true;
    this.setSession(null);
    setTimeout(() => {
      this.isCoolingDown = false;
      this.startNextEntry();
    }, SANDBOX_TIMING.cooldownMs);
  }

  private setSession(session: SandboxSession | null): void {
    this.session = session;
    this.sessionChanges.emit();
  }
}
