import type { DevicePlatform, NotificationTarget } from '@orada/domain';

export interface PushGateway {
  /** Registering a known `token` for another `userId` transfers it. */
  register(token: string, platform: DevicePlatform, userId: string): Promise<void>;
  send(userId: string, title: string, body: string, target?: NotificationTarget): Promise<void>;
}
