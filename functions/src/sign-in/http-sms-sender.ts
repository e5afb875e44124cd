import type { SmsSender } from './sign-in-dependencies';

const GATEWAY_TIMEOUT_MS = 10_000;

interface SmsGatewaySettings {
  readonly url: string;
  readonly token: string;
}

/** Posts `{ to, text }` as JSON with a bearer token. Any 2xx status means that the gateway accepted the message. */
export function createHttpSmsSender(getSettings: () => SmsGatewaySettings, timeoutMs = GATEWAY_TIMEOUT_MS): SmsSender {
  return {
    async send({ to, text }) {
      const { url, token } = getSettings();
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to, text }),
        // A followed 301 or 302 becomes a GET without the message, whose 200 would count as delivery.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
