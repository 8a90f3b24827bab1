import type { NetworkStatus, Unsubscribe } from '../../app/src/types/adapters';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkStatus implements NetworkStatus {
  private readonly listeners = new ListenerSet<boolean>();

  constructor(private isConnected = true) {}

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.emitEvent(isOnline);
  }
}
