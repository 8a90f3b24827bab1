import type { Unsubscribe } from '../../app/src/types/adapters';

export class ListenerSet<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get size(): number {
    return this.listeners.size;
  }

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
