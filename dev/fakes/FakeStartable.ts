import type { AlarmSound, BackgroundService } from '../../lib/platform/types';
import { Listeners } from './Listeners';

/** The alarm sound or the background service, which are both only started and stopped. */
export class FakeStartable implements AlarmSound, BackgroundService {
  readonly changes = new Listeners();
  isRunning = false;

  async start(): Promise<void> {
    this.isRunning = true;
    this.changes.emit();
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    this.changes.emit();
  }
}
