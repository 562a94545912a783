import type { Unsubscribe } from '../device/types';

/** A value with subscribers, in the shape that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach(listener => listener());
  }
}
