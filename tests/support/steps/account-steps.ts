import { receiveSignInCode } from '../backend/inbox';
import type { Phone } from '../phone/phone';

/** From the address step to the code step. Returns the delivered code. */
export async function requestCodeOnScreen(phone: Phone, address: string, typedAddress = address) {
  await phone.fill('Имейл или мобилен номер', typedAddress);
  await phone.press('Изпрати ми код');
  return receiveSignInCode(address);
}

export async function openSignIn(phone: Phone) {
  await phone.openTab('Профил');
  await phone.press('Влез');
}

/** From the address step, through the delivered code. */
export async function signInOnScreen(phone: Phone, address: string) {
  await phone.fill('Код за вход', await requestCodeOnScreen(phone, address));
}

export async function signOutOnScreen(phone: Phone) {
  await phone.openTab('Профил');
  await phone.press('Излез');
  await phone.press('Да, излез');
  await phone.findByRole('button', { name: 'Влез' });
}
