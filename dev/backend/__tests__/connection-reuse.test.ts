import { once } from 'node:events';
import { get } from 'node:http';

import { readBackendVariable } from '../backend-environment';

const getAuthEmulatorUrl = () => `http://${readBackendVariable('FIREBASE_AUTH_EMULATOR_HOST')}`;

it('keeps no node:http connection to an emulator open', async () => {
  const [response] = await once(get(getAuthEmulatorUrl()), 'response');

  expect(response.resume().headers.connection).toBe('close');
});

it('keeps no fetch connection to an emulator open', async () => {
  const response = await fetch(getAuthEmulatorUrl());
  await response.text();

  expect(response.headers.get('connection')).toBe('close');
});
