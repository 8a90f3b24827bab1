import { readFile } from 'node:fs/promises';

import type { Language } from '@orada/domain';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { en } from '../../../app/src/i18n/en';
import { DEV_PORTS } from '../../../dev/environment';
import type { DeviceSettings, NetworkMode } from '../../../dev/fakes/browser/deviceSettings';
import { PHONE_SCREEN_QUERY } from '../../../dev/preview/PreviewControl';
import { listPhotoPaths } from '../../../dev/seed/photoFiles';
import { ConsoleMonitor } from './ConsoleMonitor';

/** Chromium logs every response with an error status, which is how a callable refuses. */
const REFUSAL_MESSAGE = new RegExp(
  `Failed to load resource.* status of (4\\d\\d|503) .*:${DEV_PORTS.functions}/`,
);

const NETWORK_FAILURE_MESSAGES = [
  /Could not reach Cloud Firestore backend/,
  /WebChannelConnection RPC .* transport errored/,
  /RestConnection RPC .* failed with error/,
  /auth\/network-request-failed/,
  /cleardot\.gif/,
];

type Files = Parameters<FileChooser['setFiles']>[0];

/** One installation of the app, with its own storage, permissions, position and network. */
export class Phone {
  readonly console: ConsoleMonitor;

  constructor(
    readonly page: Page,
    readonly language: Language,
    /** Translates into `language`, so that a page object works in every project. */
    readonly t: TFunction,
  ) {
    this.console = new ConsoleMonitor(page);
    this.console.allowMessages(REFUSAL_MESSAGE);
  }

  /** Matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches the whole text. Skips the screens that the navigator keeps mounted but hidden. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getTab(name: keyof typeof en.tabs): Locator {
    return this.page.getByRole('tab', { name: this.t(`tabs.${name}`) });
  }

  async launch(): Promise<void> {
    await this.page.goto(`/${PHONE_SCREEN_QUERY}`);
    await this.page.waitForFunction(() => 'previewControl' in window);
  }

  /** Kills the app and opens it again. Storage, files and settings remain. */
  async restart(): Promise<void> {
    // Unloading the page aborts Firestore's open requests.
    this.console.allowMessages(...NETWORK_FAILURE_MESSAGES);
    await this.launch();
  }

  /** Skips the code screens. Replaces the current user, if there is one. */
  async signIn({ email }: { email: string }): Promise<void> {
    await this.page.evaluate((address) => window.previewControl.signIn(address), email);
  }

  async loseAuthSession(): Promise<void> {
    await this.page.evaluate(() => window.previewControl.loseAuthSession());
  }

  async updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    if (settings.network) this.console.allowMessages(...NETWORK_FAILURE_MESSAGES);
    if (settings.isDiskFull) this.console.allowMessages(/no space left on device/);
    await this.page.evaluate((changes) => window.previewControl.updateSettings(changes), settings);
  }

  setNetwork(network: NetworkMode): Promise<void> {
    return this.updateSettings({ network });
  }

  setPosition(position: DeviceSettings['position']): Promise<void> {
    return this.updateSettings({ position });
  }

  /** Presses `trigger` and picks `files` in the photo library or document picker that it opens. */
  async pickFiles(trigger: Locator, files: Files): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(files);
  }

  /** Presses `trigger` and picks `photoCount` JPEG files in the photo library that it opens. */
  pickPhotos(trigger: Locator, photoCount: number): Promise<void> {
    return this.pickFiles(trigger, listPhotoPaths(photoCount));
  }

  /** Confirms the open date or time picker with `value`: `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(value: string): Promise<void> {
    const picker = this.page.locator('.date-time-picker');
    await picker.locator('input').fill(value);
    await picker.locator('[type=submit]').click();
  }

  /** Drags the visible map by a number of pixels, which moves its centre the opposite way. */
  async dragMap(offset: { x: number; y: number }): Promise<void> {
    const map = this.page.getByTestId('map').filter({ visible: true }).last();
    const center = await map.evaluate(({ clientWidth, clientHeight }) => ({
      x: clientWidth / 2,
      y: clientHeight / 2,
    }));
    await map.dragTo(map, { targetPosition: { x: center.x + offset.x, y: center.y + offset.y } });
  }

  /** Presses `trigger` and resolves to the file that the app shares. A PDF's content is its HTML. */
  async receiveSharedFile(trigger: Locator): Promise<{ name: string; content: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger.click()]);
    return {
      name: download.suggestedFilename().replace(/\.html$/, ''),
      content: await readFile(await download.path(), 'utf8'),
    };
  }

  getShownNotifications() {
    return this.page.evaluate(
      () => window.previewControl.notificationCenter.store.getState().shown,
    );
  }

  getScheduledNotifications() {
    return this.page.evaluate(
      () => window.previewControl.notificationCenter.store.getState().scheduled,
    );
  }

  /** Waits for a notification with `title` and presses it. */
  async pressNotification(title: string): Promise<void> {
    const findNotification = async () =>
      (await this.getShownNotifications()).find((shown) => shown.title === title);
    await expect.poll(findNotification, `a notification titled "${title}" is shown`).toBeDefined();
    await this.page.evaluate(
      (shown) => shown && window.previewControl.notificationCenter.pressNotification(shown),
      await findNotification(),
    );
  }
}
