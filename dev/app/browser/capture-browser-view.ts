import { catchAsResult } from '@core/result';
import type { CaptureView } from '@presentation/context/ui-adapters';
import { captureRef } from 'react-native-view-shot';

/** Resolves with a data URI. Unlike a phone, the web build applies the ancestors' transforms, so it captures a copy. */
export const captureBrowserView: CaptureView = async (view, size) => {
  // In react-native-web the ref of a View is its DOM element.
  const copy = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
  Object.assign(copy.style, { position: 'fixed', top: '0', left: '0', zIndex: '-1' });
  document.body.append(copy);
  const result = await catchAsResult('share_failed', () =>
    captureRef({ current: copy }, { ...size, format: 'png', result: 'data-uri' }),
  );
  copy.remove();
  return result;
};
