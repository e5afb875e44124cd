import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';
import { LOOPBACK_HOST } from '../../dev/backend/backend-settings';
import { PROJECT_DIRECTORY } from '../../dev/backend/project-paths';
import { StartupError } from '../../dev/backend/startup-error';
import { runExpoExport } from '../expo-export';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

export interface Preview {
  readonly url: string;
  readonly browser: Browser;
  readonly stop: () => Promise<void>;
}

/** Exports the dev entry for the browser, serves it on loopback and starts Chromium. */
export async function startPreview(): Promise<Preview> {
  const executablePath = await which(String(process.env.CHROMIUM_PATH ?? 'chromium'), { nothrow: true });
  if (!executablePath) throw new StartupError('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');

  runExpoExport(DEV_DIRECTORY, ['--platform', 'web']);
  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const browser = await chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
    ],
    handleSIGINT: false,
  });
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    browser,
    stop: async () => {
      await browser.close();
      server.close();
    },
  };
}
