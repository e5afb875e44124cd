import { getBackendAddresses } from '../../../tests/support/backend/backend-addresses';
import { assertPortsFree, findFreePorts } from '../ports';

it('finds a different port for each name', async () => {
  const ports = await findFreePorts(['auth', 'firestore', 'functions']);

  expect(new Set(Object.values(ports)).size).toBe(3);
});

it('chooses no port from the ephemeral range', async () => {
  const { auth } = await findFreePorts(['auth']);

  expect(auth).toBeLessThan(32_768);
});

it('chooses no reserved port', async () => {
  const reservedPorts = Array.from({ length: 32_000 }, (_, port) => port);

  const { auth } = await findFreePorts(['auth'], reservedPorts);

  expect(auth).toBeGreaterThanOrEqual(32_000);
});

it('names the port that is in use and its service', async () => {
  const { host, ports } = getBackendAddresses();

  await expect(assertPortsFree(host, { inbox: ports.inbox })).rejects.toThrow(`Port ${ports.inbox} (inbox) is in use.`);
});
