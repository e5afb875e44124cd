import type { JournalStore } from '@application/journal/journal-store';
import type { UserContext } from '@application/platform/user-context';
import type { PublishingStore } from '@application/posts/publishing-store';
import { failWith, type Result } from '@core/result';
import type { AccountService } from '@domain/account/account-service';
import { EXPORT_MIME_TYPE, type ExportFile } from '@domain/account/export-file';
import type { ShareSheet } from '@domain/platform/device';

export interface ExportPorts {
  readonly accountService: AccountService;
  readonly exportFile: ExportFile;
  readonly shareSheet: ShareSheet;
}

interface ExportDependencies extends ExportPorts {
  readonly journal: Pick<JournalStore, 'readAllRecords'>;
  readonly publishing: PublishingStore;
}

/** Shares the server's data and what only this phone has as one JSON file. It fails instead of sharing a part. */
export async function exportAccount(
  { signal }: UserContext,
  { accountService, exportFile, shareSheet, journal, publishing }: ExportDependencies,
): Promise<Result> {
  // The phone is read first: an entry that syncs between the two reads then appears twice instead of not at all.
  const records = await journal.readAllRecords();
  if (!records.ok) return records;
  const phoneData = {
    unsyncedCookEntries: records.value.filter((record) => !record.isSynced).map((record) => record.entry),
    postDrafts: publishing.getState().content.drafts.map(({ postId, values }) => ({ postId, ...values })),
  };

  const serverData = await accountService.exportAccount();
  if (!serverData.ok) return serverData;
  if (signal.aborted) return failWith('unauthenticated');

  // The file stays until sign-out, because on Android the receiving app can read it after shareFile has resolved.
  const uri = await exportFile.write(JSON.stringify({ ...serverData.value, ...phoneData }, null, 2));
  return uri.ok ? shareSheet.shareFile({ uri: uri.value, mimeType: EXPORT_MIME_TYPE }) : uri;
}
