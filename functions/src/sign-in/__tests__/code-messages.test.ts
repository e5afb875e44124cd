import { buildCodeSms } from '../code-messages';

it('fits the SMS in one segment of 70 UCS-2 characters', () => {
  expect(buildCodeSms('+359888123456', '123456').text.length).toBeLessThanOrEqual(70);
});
