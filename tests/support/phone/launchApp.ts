import type { User } from '@orada/domain';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createServices, type Services } from '../../../app/src/services/createServices';
import type { UserServices } from '../../../app/src/services/session/createUserServices';
import type { StackRoutes } from '../../../app/src/types/navigation';
import { buildInspector } from '../../../dev/seed/builders';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';
import { restartFakeAdapters } from './restartFakeAdapters';
import { storeSignedInUser, type UnregisteredUser } from './storeSignedInUser';

/** Runs after the session is restored and before the first render. */
type PrepareApp = (app: TestApp) => unknown;

export interface LaunchOptions {
  /** The cached user. The default is an approved inspector, and null is signed out. */
  user?: User | UnregisteredUser | null;
  adapters?: FakeAdapters;
  prepareApp?: PrepareApp;
}

/** One process of the app: the real services on fake adapters, and a rendered tree. */
export class TestApp {
  readonly services: Services;
  readonly navigationRef = createNavigationContainerRef<StackRoutes>();

  constructor(
    readonly adapters: FakeAdapters,
    private readonly createTree: (app: TestApp) => ReactElement,
  ) {
    this.services = createServices(adapters);
  }

  get userServices(): UserServices {
    const { userServices } = this.services.session.store.getState();
    if (!userServices) throw new Error('userServices requires a signed-in user');
    return userServices;
  }

  async start(prepareApp?: PrepareApp): Promise<TestApp> {
    await this.services.restore();
    await prepareApp?.(this);
    render(this.createTree(this));
    await this.advanceTime(0);
    return this;
  }

  /** Kills this process, so that no cleanup reaches storage, and resolves to the next one. */
  async restart(prepareApp?: PrepareApp): Promise<TestApp> {
    const adapters = await act(() => restartFakeAdapters(this.adapters));
    screen.unmount();
    return new TestApp(adapters, this.createTree).start(prepareApp);
  }

  /** Advances the device clock and the timers, and renders the resulting updates. */
  async advanceTime(durationMs: number): Promise<void> {
    this.adapters.clock.advanceTime(durationMs);
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }
}

export async function launchApp(
  createTree: (app: TestApp) => ReactElement,
  { user = buildInspector(), adapters = createFakeAdapters(), prepareApp }: LaunchOptions = {},
): Promise<TestApp> {
  if (user) await storeSignedInUser(adapters, user);
  return new TestApp(adapters, createTree).start(prepareApp);
}
