import type { Unsubscribe } from '../../lib/platform/types';

/** A set of listeners that may subscribe and unsubscribe while a value is emitted. */
export class Listeners<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    const subscription = (value: Value) => listener(value);
    this.listeners.add(subscription);
    return () => void this.listeners.delete(subscription);
  };

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
