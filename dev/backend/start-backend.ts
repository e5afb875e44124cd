import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startMediaServer } from '../media/media-server';
import { createBackendEnvironment, type BackendEnvironment } from './backend-environment';
import { LOOPBACK_HOST, type ALL_INTERFACES_HOST, type BackendPorts } from './backend-settings';
import { startEmulators } from './emulators';
import { assertPortsFree, findFreePorts } from './ports';
import { assertPrerequisitesInstalled } from './prerequisites';
import { PROJECT_DIRECTORY } from './project-paths';

export type ListenHost = typeof LOOPBACK_HOST | typeof ALL_INTERFACES_HOST;

interface BackendOptions {
  /** Defaults to loopback. */
  readonly host?: ListenHost;
  /** Defaults to free ports. */
  readonly ports?: BackendPorts;
  /** The absolute path under which accounts, documents and photos persist. Without it, `stop` discards them. */
  readonly dataDirectory?: string;
}

interface Service {
  readonly stop: () => Promise<void>;
}

export interface Backend extends Service {
  readonly ports: BackendPorts;
  readonly environment: BackendEnvironment;
}

/** Starts the Firebase emulators with the dev functions, the mail inbox and the media server. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const host = options.host ?? LOOPBACK_HOST;
  const ports = options.ports ?? (await findFreePorts(['auth', 'firestore', 'functions', 'smtp', 'inbox', 'media']));
  assertPrerequisitesInstalled();
  await assertPortsFree(host, ports);

  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'hapka-'));
  const dataDirectory = options.dataDirectory ?? workingDirectory;
  const exportDirectory = options.dataDirectory === undefined ? null : path.join(dataDirectory, 'emulators');
  const photoDirectory = path.join(dataDirectory, 'photos');
  const dishImageDirectory = path.join(PROJECT_DIRECTORY, 'assets/dishes');
  const logPath = path.join(dataDirectory, 'emulators.log');

  const services: Service[] = [];
  const stop = async (): Promise<void> => {
    await Promise.all(services.splice(0).map((service) => service.stop()));
    await rm(workingDirectory, { recursive: true, force: true });
  };

  try {
    await mkdir(dataDirectory, { recursive: true });
    services.push(await startInbox(host, ports, path.join(workingDirectory, 'mail')));
    services.push(await startMediaServer({ host, port: ports.media, photoDirectory, dishImageDirectory }));
    services.push(await startEmulators({ host, ports, workingDirectory, exportDirectory, logPath }));
  } catch (error) {
    await stop();
    throw error;
  }
  return { ports, environment: createBackendEnvironment(ports, logPath), stop };
}

async function startInbox(host: string, ports: BackendPorts, mailDirectory: string): Promise<Service> {
  // maildev exports only an ES module, and the scripts run as CommonJS.
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: host,
    web: ports.inbox,
    mailDirectory,
    silent: true,
  });
  await inbox.start();
  return inbox;
}
