import type { SystemSettings } from '../../app/src/types/adapters';

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async openAppSettings(): Promise<void> {
    this.openCount += 1;
  }
}
