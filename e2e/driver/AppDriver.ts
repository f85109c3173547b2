import type { Locator, Page } from '@playwright/test';

import type { RootRoutes, TabRoutes } from '@/app/routes';
import type { LaunchOptions, RecordInput } from '@/dev/preview/bridge';
import type { PreviewOutput } from '@/dev/preview/outputs';
import type { PreviewState } from '@/dev/preview/state';
import { apiStubs, type ApiStub } from '@/e2e/driver/previewServer';
import { waitUntilIdle } from '@/e2e/driver/waitUntilIdle';
import { getLocalizer } from '@/i18n/localizer';

/** The date on the preview's stopped clock. */
export const TODAY = '2026-11-18';
const NOW = `${TODAY}T10:00:00+05:30`;
const LAUNCH_TIMEOUT_MS = 45_000;

export const CONTROL_SELECTOR = `button, a[href], input, textarea, ${['button', 'checkbox', 'combobox', 'link', 'menuitem', 'option', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`).join(', ')}`;

export interface OpenOptions extends LaunchOptions {
  /** Responses by API path. Without `apiBaseUrl`, any other request fails as a network error. */
  api?: Record<string, ApiStub>;
}

/** Drives the browser preview as an owner would: by the labels and texts on the screen. */
export class AppDriver {
  t = getLocalizer('en').t;
  format = getLocalizer('en').format;
  private launchOptions: LaunchOptions = {};

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app, by default in English on the demo ledger. */
  async open({
    api = {},
    language = 'en',
    ledger = 'demo',
    phone,
    apiBaseUrl = `${this.previewUrl}/api`,
  }: OpenOptions = {}) {
    ({ t: this.t, format: this.format } = getLocalizer(language));
    await this.page.routeWebSocket('**/api/sync/changes', () => undefined);
    for (const [apiPath, stub] of Object.entries(api)) this.stubApi(apiPath, stub);
    this.launchOptions = { language, apiBaseUrl, phone: { now: NOW, ...phone } };
    await this.launch({ ...this.launchOptions, ledger });
  }

  /** Kills the app and starts it again on the stored data. */
  async restart() {
    await waitUntilIdle(this.page);
    await this.page.evaluate(() => window.preview.waitUntilPersisted());
    await this.launch(this.launchOptions);
  }

  stubApi(apiPath: string, stub: ApiStub) {
    apiStubs.set(apiPath, stub);
  }

  async navigate<Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]) {
    await this.page.waitForFunction(() => window.preview.getRouteName());
    const route: { name: string; params?: object } = { name, params };
    await this.page.evaluate((target) => window.preview.navigate(target.name, target.params), route);
    await waitUntilIdle(this.page);
  }

  async openTab(screen: keyof TabRoutes) {
    await this.navigate('Tabs', { screen });
  }

  /** Locates the topmost visible element with exactly this `text`. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** Locates the topmost control whose label, or one of whose texts, is exactly `label`. */
  getControl(label: string | RegExp): Locator {
    const controls = this.page.locator(CONTROL_SELECTOR).filter({ visible: true });
    const controlsByText = controls.filter({ has: this.page.getByText(label, { exact: true }) });
    return controls
      .and(this.page.getByLabel(label, { exact: true }))
      .or(controlsByText)
      .last();
  }

  async press(label: string | RegExp) {
    await this.getControl(label).click();
    await waitUntilIdle(this.page);
  }

  async fill(label: string | RegExp, text: string) {
    await this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .last()
      .fill(text);
  }

  /** Scrolls the element with this `text` to the top of its list. */
  async scrollTo(text: string | RegExp) {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await waitUntilIdle(this.page);
  }

  async saveRecords(records: RecordInput[]) {
    await this.page.evaluate((inputs) => window.preview.saveRecords(inputs), records);
  }

  /** Reaches states that no screen can write, such as a sync conflict. */
  async executeSql(statement: string) {
    await this.page.evaluate((text) => window.preview.executeSql(text), statement);
  }

  async updatePhone(changes: Partial<PreviewState>) {
    this.launchOptions.phone = { ...this.launchOptions.phone, ...changes };
    await this.page.evaluate((state) => window.preview.updatePhone(state), changes);
  }

  /** Waits for the app to share, print or dial, closes the preview's dialog, and returns what was sent. */
  async takeOutput(): Promise<PreviewOutput | undefined> {
    await this.page.locator('dialog').getByRole('button', { name: 'Close' }).click();
    return this.page.evaluate(() => window.preview.outputs.pop());
  }

  private async launch(options: LaunchOptions) {
    await this.page.goto(`${this.previewUrl}/?launch=${encodeURIComponent(JSON.stringify(options))}`);
    await this.page.waitForFunction(() => document.getElementById('root')?.textContent, null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }
}
