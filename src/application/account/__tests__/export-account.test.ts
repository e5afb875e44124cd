import { createUserContext } from '@application/__fixtures__/fake-device';
import { createPostEnvironment } from '@application/posts/__fixtures__/post-environment';
import { failWith, succeed } from '@core/result';
import { exportAccount } from '../export-account';

async function setUpExport() {
  const environment = createPostEnvironment();
  const context = createUserContext(environment.device);
  const dependencies = {
    publishing: (await environment.launchStores()).publishing,
    journal: { readAllRecords: jest.fn().mockResolvedValue(succeed([])) },
    accountService: { exportAccount: jest.fn().mockResolvedValue(succeed({})), deleteAccount: jest.fn() },
    exportFile: { write: jest.fn().mockResolvedValue(succeed('file:///export.json')), remove: jest.fn() },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(succeed()), shareText: jest.fn() },
  };
  return { ...dependencies, context, runExport: () => exportAccount(context, dependencies) };
}

it('fails instead of omitting an unreadable journal', async () => {
  const { journal, runExport } = await setUpExport();
  journal.readAllRecords.mockResolvedValue(failWith('storage_unreadable'));

  expect(await runExport()).toEqual(failWith('storage_unreadable'));
});

it("fails instead of omitting the server's data", async () => {
  const { accountService, runExport } = await setUpExport();
  accountService.exportAccount.mockResolvedValue(failWith('offline'));

  expect(await runExport()).toEqual(failWith('offline'));
});

it('writes no file when the reply arrives after sign-out', async () => {
  const { context, exportFile, runExport } = await setUpExport();

  const result = runExport();
  context.dispose();
  await result;

  expect(exportFile.write).not.toHaveBeenCalled();
});
