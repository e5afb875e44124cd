import type { Result } from '@core/result';
import type { LocationProvider, MapLauncher } from '@domain/dishes/map-search';
import type { Clock, DeepLinks, OpenSettings, ShareSheet } from '@domain/platform/device';
import type { LocalDate } from '@domain/platform/local-date';
import type { PhotoFiles } from '@domain/posts/device-photos';
import type { MediaStore } from '@domain/posts/media-store';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface ToastMessage {
  readonly text: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export interface Toaster {
  /** Rendered once, above the navigator. */
  readonly Outlet: ComponentType;
  readonly show: (message: ToastMessage) => void;
}

export interface DatePickerProps {
  readonly label: string;
  readonly value: LocalDate;
  readonly maximumDate: LocalDate;
  readonly onChange: (date: LocalDate) => void;
}

export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

/** Renders `view` to a PNG of exactly `size` physical pixels and resolves with its URI. */
export type CaptureView = (view: View, size: PixelSize) => Promise<Result<string>>;

/** The adapters that screens call directly, because no store holds state for them. */
export interface UiAdapters {
  readonly clock: Clock;
  readonly toaster: Toaster;
  readonly DatePicker: ComponentType<DatePickerProps>;
  readonly captureView: CaptureView;
  readonly shareSheet: ShareSheet;
  readonly deepLinks: DeepLinks;
  readonly openSettings: OpenSettings;
  /** Opens the mail app with a new message to `address`. */
  readonly composeEmail: (address: string) => Promise<Result>;
  readonly locationProvider: LocationProvider;
  readonly mapLauncher: MapLauncher;
  readonly photoFiles: Pick<PhotoFiles, 'getUri'>;
  readonly mediaStore?: Pick<MediaStore, 'resolveUrl'> | undefined;
  readonly appVersion: string;
  readonly contactEmail: string;
}
