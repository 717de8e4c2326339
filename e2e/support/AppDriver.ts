import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { FakeDeviceState } from '../../dev/fakeDeviceStore';
import type { SimulatorConsole } from './SimulatorConsole';

// A Metro server compiles the bundle during the first request.
const LOAD_TIMEOUT_MS = 150_000;

/** Opens the browser preview and controls its fake device. */
export class AppDriver {
  private token: string | undefined;

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
    private readonly simulators: SimulatorConsole,
  ) {}

  /** Cold-starts the app at a deep link path. Stored data and the device state are kept. */
  async open(path = '/', deviceState: Partial<FakeDeviceState> = {}): Promise<void> {
    const url = new URL(path, process.env.PREVIEW_URL);
    url.searchParams.set('api', this.apiUrl);
    url.searchParams.set('device', JSON.stringify(deviceState));
    await this.page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
    await expect(
      this.page.getByRole('button').or(this.page.getByRole('tab')).first(),
    ).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async setDeviceState(state: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate((value) => window.deviceControls.setDeviceState(value), state);
  }

  async refetchQueries(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls.refetchQueries());
  }

  /** Calls the API, as the user of the last `signIn` if there was one. */
  async callApi<Body>(method: string, path: string, data?: object): Promise<Body> {
    const headers = {
      'Idempotency-Key': randomUUID(),
      ...(this.token && { Authorization: `Bearer ${this.token}` }),
    };
    const response = await this.page.request.fetch(this.apiUrl + path, { method, data, headers });
    await expect(response).toBeOK();
    return JSON.parse((await response.text()) || 'null');
  }

  /** Signs `callApi` in, without the app. */
  async createSession(email: string): Promise<{ accountId: string; token: string }> {
    await this.callApi('POST', '/auth/codes', { email });
    const code = await this.simulators.readSignInCode(email);
    const { token, user } = await this.callApi<{ token: string; user: { id: string } }>(
      'POST',
      '/auth/tokens',
      { email, code, deviceId: randomUUID() },
    );
    this.token = token;
    return { accountId: user.id, token };
  }

  /** Signs the open app in through the API, for tests that are not about the sign-in screen. */
  async signIn(email = createEmail()): Promise<string> {
    const session = await this.createSession(email);
    await this.page.evaluate((value) => window.previewControls.saveSession(value), session);
    return email;
  }

  /** Completes the sign-in screen that the app is showing. */
  async completeSignInForm(email = createEmail()): Promise<string> {
    await this.page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await this.page.getByRole('button', { name: 'Send me a code' }).click();
    const codeField = this.page.getByRole('textbox', { name: '6-digit code' });
    await codeField.waitFor();
    await codeField.fill(await this.simulators.readSignInCode(email));
    await codeField.waitFor({ state: 'detached' });
    return email;
  }
}

function createEmail(): string {
  return `traveller-${randomUUID().slice(0, 8)}@example.org`;
}
