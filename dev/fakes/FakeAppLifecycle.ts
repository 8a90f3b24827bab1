import type { AppLifecycle, Unsubscribe } from '../../app/src/types/adapters';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<boolean>();

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.listeners.emitEvent(isForeground);
  }
}
