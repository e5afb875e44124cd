import { catchAsResult, type Result } from '@core/result';
import { Linking } from 'react-native';

/** `openURL` rejects on a phone without a mail app. `canOpenURL` would need a manifest entry on both platforms. */
export function composeEmail(address: string): Promise<Result> {
  return catchAsResult('mail_unavailable', async () => {
    await Linking.openURL(`mailto:${address}`);
  });
}
