import { catchAsResult } from '@core/result';
import type { ShareSheet } from '@domain/platform/device';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet: ShareSheet = {
  shareText: (text) =>
    catchAsResult('share_failed', async () => {
      await Share.share({ message: text });
    }),
  shareFile: ({ uri, mimeType }) => catchAsResult('share_failed', () => shareAsync(uri, { mimeType })),
};
