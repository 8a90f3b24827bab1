/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import type { Language, User } from '@orada/domain';
import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../../app/src/i18n';
import {
  connectToEmulators,
  type EmulatorConnection,
} from '../../../dev/backend/connectToEmulators';
import { controlClient } from '../../../dev/backend/controlClient';
import {
  type MediaStoreMode,
  resetDevMediaStore,
  writeMediaStoreMode,
} from '../../../dev/backend/mediaStoreMode';
import { DEV_PROJECT_ID, PREVIEW_URL } from '../../../dev/environment';
import {
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from '../../../dev/fakes/browser/deviceSettings';
import { clearEmulators } from '../../../dev/seed/clearEmulators';
import { Seeder } from '../../../dev/seed/Seeder';
import type { Collections } from '../../../functions/src/core/collections';
import { listMissingIndexes } from '../../support/indexes/findMissingIndex';
import { readQueryRequests } from '../../support/indexes/readQueryRequests';
import { Phone } from './Phone';

const LOCALES = { en: 'en-GB', tr: 'tr-TR' };
const MEDIA_STORE_FAILURE_MESSAGE = /Failed to load resource.* status of 500 .*Photo/;

/** Set by each project in playwright.config.ts. */
export interface PhoneOptions {
  language: Language;
  fontScale: number;
}

/** The network is absent because signing in needs it. */
type LaunchSettings = Partial<Omit<DeviceSettings, 'network'>>;

interface TestFixtures {
  emptyBackend: undefined;
  phones: Phone[];
  /** Every Firestore query that a phone sends must have its index. */
  queryRequests: object[];
  t: TFunction;
  seeder: Seeder;
  collections: Collections;
  /** Opens a new installation of the app, signed in as `user` if one is given. */
  openPhone: (user?: User, settings?: LaunchSettings) => Promise<Phone>;
  setMediaStoreMode: (mode: MediaStoreMode) => Promise<void>;
}

export const test = baseTest.extend<PhoneOptions & TestFixtures, { emulators: EmulatorConnection }>(
  {
    language: ['en', { option: true }],
    fontScale: [1, { option: true }],

    emulators: [
      async ({}, provide) => {
        const emulators = connectToEmulators();
        await provide(emulators);
        await emulators.disconnect();
      },
      { scope: 'worker' },
    ],

    emptyBackend: [
      async ({}, provide) => {
        await Promise.all([clearEmulators(DEV_PROJECT_ID), controlClient.clearInbox()]);
        resetDevMediaStore();
        await provide(undefined);
      },
      { auto: true },
    ],

    t: ({ language }, provide) => provide(i18n.getFixedT(language)),
    seeder: ({ emulators }, provide) => provide(new Seeder(emulators.firestore, emulators.auth)),
    collections: ({ seeder }, provide) => provide(seeder.collections),

    phones: async ({ browser }, provide) => {
      const phones: Phone[] = [];
      await provide(phones);
      const messages = phones.flatMap((phone) => phone.console.getUnexpectedMessages());
      await Promise.all(browser.contexts().map((context) => context.close()));
      expect(messages, 'unexpected page errors and console output').toEqual([]);
    },

    queryRequests: async ({}, provide) => {
      const requests: object[] = [];
      await provide(requests);
      expect(listMissingIndexes(requests), 'missing Firestore indexes').toEqual([]);
    },

    openPhone: ({ browser, phones, queryRequests, collections, language, fontScale, t }, provide) =>
      provide(async (user, settings) => {
        const value = JSON.stringify({ fontScale, showsNotificationBanners: false, ...settings });
        const localStorage = [{ name: DEVICE_SETTINGS_KEY, value }];
        const context = await browser.newContext({
          locale: LOCALES[language],
          storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
        });
        context.on('request', (request) =>
          queryRequests.push(...readQueryRequests(request.url(), request.postData())),
        );
        const phone = new Phone(await context.newPage(), language, t);
        phones.push(phone);
        await phone.launch();
        if (user) {
          await collections.users.doc(user.id).update({ language });
          await phone.signIn(user);
        }
        return phone;
      }),

    setMediaStoreMode: async ({ phones }, provide) => {
      const usedModes = new Set<MediaStoreMode>();
      await provide(async (mode) => {
        usedModes.add(mode);
        writeMediaStoreMode(mode);
      });
      if (!usedModes.has('fail')) return;
      phones.forEach((phone) => phone.console.allowMessages(MEDIA_STORE_FAILURE_MESSAGE));
    },
  },
);
