import { createHttpSmsSender } from '../../../functions/src/sign-in/http-sms-sender';
import { startSmsGateway, type SmsGateway } from './sms-gateway';

let gateway: SmsGateway;

afterEach(() => gateway.stop());

function sendSms(timeoutMs?: number): Promise<void> {
  const sender = createHttpSmsSender(() => ({ url: gateway.url, token: 'gateway-token' }), timeoutMs);
  return sender.send({ to: '+359888123456', text: 'Здравей' });
}

it('posts the message as JSON with the bearer token', async () => {
  gateway = await startSmsGateway();

  await sendSms();

  expect(gateway.requests).toMatchObject([
    {
      method: 'POST',
      path: '/messages',
      headers: { authorization: 'Bearer gateway-token', 'content-type': 'application/json' },
      body: '{"to":"+359888123456","text":"Здравей"}',
    },
  ]);
});

it('rejects with the status when the gateway refuses the message', async () => {
  gateway = await startSmsGateway((response) => response.writeHead(402).end('No credit'));

  await expect(sendSms()).rejects.toThrow('SMS gateway responded with status 402');
});

it('rejects a redirect instead of following it', async () => {
  gateway = await startSmsGateway((response) => response.writeHead(302, { location: '/login' }).end());

  await expect(sendSms()).rejects.toThrow('SMS gateway responded with status 302');
});

it('times out when the gateway never answers', async () => {
  gateway = await startSmsGateway(() => undefined);

  await expect(sendSms(100)).rejects.toMatchObject({ name: 'TimeoutError' });
});
