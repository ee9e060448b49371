import type { WakeRequest, WakeScheduler } from '../../src/platform/WakeScheduler';

export class FakeWakeScheduler implements WakeScheduler {
  scheduledRequest: WakeRequest | null = null;

  scheduleWake(request: WakeRequest): void {
    this.scheduledRequest = request;
  }

  cancelWake(): void {
    this.scheduledRequest = null;
  }
}
