import type { DevicePlatform, NotificationTarget } from '@orada/domain';

import type { PushGateway } from '../../functions/src/notifications/PushGateway';

interface RecordedSend {
  userId: string;
  title: string;
  body: string;
  target?: NotificationTarget;
}

export class FakePushGateway implements PushGateway {
  readonly registrations: { token: string; platform: DevicePlatform; userId: string }[] = [];
  readonly sends: RecordedSend[] = [];

  /** Calls are forwarded to `delegate`, if given, so that the app shows them. */
  constructor(private readonly delegate?: PushGateway) {}

  async register(token: string, platform: DevicePlatform, userId: string): Promise<void> {
    this.registrations.push({ token, platform, userId });
    await this.delegate?.register(token, platform, userId);
  }

  async send(
    userId: string,
    title: string,
    body: string,
    target?: NotificationTarget,
  ): Promise<void> {
    this.sends.push({ userId, title, body, target });
    await this.delegate?.send(userId, title, body, target);
  }
}
