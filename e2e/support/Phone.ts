import { expect, type Locator, type Page } from '@playwright/test';

import { type HttpSession, signInOverHttp } from './signIn';
import type { Stack } from './Stack';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import type { PermissionStates } from '../../dev/fakes/permissions';
import { storeSession } from '../../dev/fakes/storeSession';
import type { TestLogin } from '../../dev/identity-provider/testLogins';
import type { Coordinates } from '../../frontend/src/types/geo';
import type { TabRoutes } from '../../frontend/src/types/navigation';

/** The clock keeps running until the pause arrives, and it cannot pause in the past. */
const PAUSE_MARGIN_MS = 3000;

interface LaunchOptions {
  loginId?: TestLogin['id'];
  permissions?: PermissionStates;
}

/** The app on a simulated phone. Inside `page.evaluate`, the global `device` has its controls. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly stack: Stack,
  ) {}

  /** Opens Home with a real session, and with location and notifications allowed by default. */
  async launchSignedIn({ loginId = 'sam', permissions }: LaunchOptions = {}): Promise<HttpSession> {
    const session = await signInOverHttp(this.stack, loginId);
    const entries: Record<string, string> = {};
    const { adapters } = createFakeDevice({
      disk: {
        getItem: (key) => entries[key] ?? null,
        setItem: (key, value) => (entries[key] = value),
      },
      permissions: { location: 'granted', notifications: 'granted', ...permissions },
    });
    await storeSession(adapters, session);
    await this.page.addInitScript((initialEntries) => {
      for (const [key, value] of Object.entries(initialEntries)) {
        if (location.protocol === 'http:' && localStorage.getItem(key) === null)
          localStorage.setItem(key, value);
      }
    }, entries);
    await this.page.goto('/');
    // The dispatch status appears once the socket is connected.
    await expect(this.getText(/Dispatch is online|No dispatcher online/)).toBeVisible();
    return session;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  openTab(name: keyof TabRoutes): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  setAirplaneMode(isEnabled: boolean): Promise<void> {
    return this.page.evaluate((value) => device.airplaneMode.setEnabled(value), isEnabled);
  }

  setPosition(position: Coordinates): Promise<void> {
    return this.page.evaluate((value) => device.location.setPosition(value), position);
  }

  /** Freezes the app's timers. Requires `page.clock.install()` before the launch. */
  async pauseClock(): Promise<void> {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }
}
