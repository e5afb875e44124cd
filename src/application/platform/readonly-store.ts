import type { StoreApi } from 'zustand/vanilla';

/** The part of a zustand store that screens read. A feature's store adds its actions beside these methods. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
