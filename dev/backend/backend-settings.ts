// The app's dev entry imports this module, so it must not import Node modules.

/** The `demo-` prefix makes the Firebase CLI and SDKs use the emulators only. */
export const DEV_PROJECT_ID = 'demo-hapka';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listening on this host lets a phone on the same network connect. */
export const ALL_INTERFACES_HOST = '0.0.0.0';

export type BackendPorts = Readonly<Record<'auth' | 'firestore' | 'functions' | 'smtp' | 'inbox' | 'media', number>>;

export const DEV_PORTS: BackendPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  media: 9199,
};
