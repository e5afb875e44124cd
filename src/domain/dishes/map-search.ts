import type { Result } from '@core/result';

export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

export interface MapSearch {
  readonly query: string;
  /** `null` makes it a text-only search. */
  readonly position: Coordinates | null;
}

export interface LocationProvider {
  /** Asks for permission if needed. Resolves with `null` when it is denied or no position is available in time. */
  readonly findPosition: () => Promise<Coordinates | null>;
}

export interface MapLauncher {
  /** Opens the map app, or the browser when no map app accepts the link. */
  readonly openSearch: (search: MapSearch) => Promise<Result>;
}
