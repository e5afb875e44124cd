import { catchAsResult } from '@core/result';
import type { CaptureView } from '@presentation/context/ui-adapters';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const captureView: CaptureView = (view, { width, height }) =>
  catchAsResult('share_failed', async () => {
    // The library reads the size as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = { width: width / pixelsPerUnit, height: height / pixelsPerUnit };
    const location = await captureRef({ current: view }, { ...size, format: 'png', result: 'tmpfile' });
    // It resolves with a path on iOS and with a URI on Android.
    return location.startsWith('/') ? `file://${location}` : location;
  });
