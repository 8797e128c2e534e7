import type { Unsubscribe } from '../../src/platform/monitors';

export class Emitter<T> {
  private readonly listeners = new Set<(value: T) => void>();

  subscribe(listener: (value: T) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: T): void {
    [...this.listeners].forEach(listener => listener(value));
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
