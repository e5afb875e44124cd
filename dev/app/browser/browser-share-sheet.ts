import { catchAsResult } from '@core/result';
import type { ShareSheet } from '@domain/platform/device';
import { toaster } from '@presentation/adapters/toaster';

/** Copies a text and downloads a file. */
export const browserShareSheet: ShareSheet = {
  shareText: (text) =>
    catchAsResult('share_failed', async () => {
      await navigator.clipboard.writeText(text);
      toaster.show({ text: 'Текстът е копиран' });
    }),
  shareFile: ({ uri, mimeType }) =>
    catchAsResult('share_failed', () => {
      const link = document.createElement('a');
      link.href = uri;
      link.download = mimeType.replace(/.*\//, 'hapka.');
      link.click();
    }),
};
