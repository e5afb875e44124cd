import type { Page } from 'playwright-core';
import { LOOPBACK_HOST, type BackendPorts } from '../../dev/backend/backend-settings';
import { receiveSignInCode } from '../../tests/support/backend/inbox';
import type { Preview } from './preview';

const ACTION_TIMEOUT_MS = 60_000;

export const PHONE_VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { colorScheme: 'light', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  'small-dark': { colorScheme: 'dark', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
} as const;

export type PhoneVariant = (typeof PHONE_VARIANTS)[keyof typeof PHONE_VARIANTS];

/** One browser tab at phone size, which is one device. */
export interface PreviewPhone {
  readonly page: Page;
  readonly press: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  readonly fill: (label: string, text: string) => Promise<void>;
  readonly openTab: (label: string) => Promise<void>;
  readonly waitForText: (text: string | RegExp) => Promise<void>;
  /** Starts the app again at its first screen. Storage remains. */
  readonly restart: () => Promise<void>;
  /** From the first slide to Home, without an account. */
  readonly continueAsGuest: () => Promise<void>;
  /** From the first slide to Home, through the real code flow. */
  readonly signIn: (address: string) => Promise<void>;
}

/** Opens a fresh install. */
export async function openPreviewPhone(
  preview: Preview,
  backendPorts: BackendPorts,
  { insets, ...contextOptions }: PhoneVariant,
): Promise<PreviewPhone> {
  const context = await preview.browser.newContext({
    ...contextOptions,
    deviceScaleFactor: 2,
    locale: 'bg-BG',
    timezoneId: 'Europe/Sofia',
    permissions: ['clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== LOOPBACK_HOST,
    (route) => route.abort(),
  );
  await context.addInitScript(`window.hapkaBackendPorts = ${JSON.stringify(backendPorts)}`);
  const page = await context.newPage();
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(preview.url);

  const phone: PreviewPhone = {
    page,
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    fill: (label, text) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    openTab: (label) => phone.press(label, 'tab'),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    restart: async () => {
      await page.goto(preview.url);
    },
    continueAsGuest: async () => {
      await phone.press('Пропусни');
      await phone.press('Продължи без профил');
    },
    signIn: async (address) => {
      await phone.press('Пропусни');
      await phone.fill('Имейл или мобилен номер', address);
      await phone.press('Изпрати ми код');
      await phone.fill('Код за вход', await receiveSignInCode(address));
      await phone.waitForText('Какво ти се хапва?');
    },
  };
  return phone;
}
