import type { PixelSize } from '@presentation/context/ui-adapters';
import { PixelRatio } from 'react-native';

export const CARD_SIZE_PX: PixelSize = { width: 1080, height: 1920 };

/** Story apps draw their own controls over about 250 px at the top and the bottom, so only ornament goes there. */
export const CARD_SAFE_INSET_PX = 280;

/** The card is laid out at its physical size on every screen density, so the capture is never upscaled. */
export function toPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}
