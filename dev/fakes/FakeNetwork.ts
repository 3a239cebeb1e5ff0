import type { Network, Unsubscribe } from '../../lib/platform/types';
import { Listeners } from './Listeners';

export class FakeNetwork implements Network {
  isOnline = true;
  private readonly listeners = new Listeners<boolean>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.listeners.subscribe(listener);
  }
}
