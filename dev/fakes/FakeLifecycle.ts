import type { AppLifecycle } from '../../lib/platform/types';
import { Listeners } from './Listeners';

export class FakeLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new Listeners<boolean>();

  readonly subscribe = this.listeners.subscribe;

  isInForeground(): boolean {
    return this.isForeground;
  }

  setInForeground(isInForeground: boolean): void {
    this.isForeground = isInForeground;
    this.listeners.emit(isInForeground);
  }
}
