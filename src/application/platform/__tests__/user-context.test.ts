import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { failWith, succeed } from '@core/result';
import { registerNotifier } from '../register-notifier';
import { subscribeToSyncTriggers } from '../user-context';

describe('sync triggers', () => {
  it.each(['networkMonitor', 'foregroundMonitor'] as const)('fire at once and again when %s turns true', (monitor) => {
    const device = createFakeDevice();
    const listener = jest.fn();
    subscribeToSyncTriggers(createUserContext(device), listener);

    device[monitor].emit(false);
    device[monitor].emit(true);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('stop at sign-out', () => {
    const device = createFakeDevice();
    device.networkMonitor.emit(false);
    const context = createUserContext(device);
    const listener = jest.fn();
    subscribeToSyncTriggers(context, listener);

    context.dispose();
    device.networkMonitor.emit(true);

    expect(listener).not.toHaveBeenCalled();
  });

  it('repeat the notifier registration until it succeeds', async () => {
    const device = createFakeDevice();
    const register = jest.fn().mockResolvedValueOnce(failWith('offline')).mockResolvedValue(succeed());
    registerNotifier(createUserContext(device), { register, send: jest.fn() });

    for (const isOnline of [false, true, false, true]) {
      await Promise.resolve();
      device.networkMonitor.emit(isOnline);
    }

    expect(register).toHaveBeenCalledTimes(2);
  });
});

describe('user storage', () => {
  it("does not list another user's keys", async () => {
    const device = createFakeDevice();
    await createUserContext(device, 'user-ab').storage.setItem('draft', 'text');

    expect(await createUserContext(device, 'user-a').storage.listKeys('')).toEqual(succeed([]));
  });

  it('stores nothing after sign-out', async () => {
    const device = createFakeDevice();
    const context = createUserContext(device);

    context.dispose();
    await context.storage.setItem('draft', 'text');

    expect(device.storage.values.size).toBe(0);
  });
});
