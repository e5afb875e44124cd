import { receiveSignInCode, createWrongCode } from '../../../tests/support/backend/inbox';
import { createUniqueEmailAddress } from '../../../tests/support/backend/unique-addresses';
import type { ScenarioContext } from '../scenario';

export async function runScenario({ openPhone }: ScenarioContext): Promise<void> {
  const phone = await openPhone();
  for (const [index, button] of ['Напред', 'Напред', 'Да започваме'].entries()) {
    await phone.waitForText(button);
    await phone.capture(`onboarding-${index + 1}`);
    await phone.press(button);
  }
  await phone.capture('sign-in-address');
  await phone.press('Продължи без профил');
  await phone.openTab('Профил');
  await phone.capture('profile-guest');

  await phone.press('Влез');
  await phone.fill('Имейл или мобилен номер', '02 981 2345');
  await phone.press('Изпрати ми код');
  await phone.waitForText('стационарен');
  await phone.capture('sign-in-address-error');

  const address = createUniqueEmailAddress();
  await phone.fill('Имейл или мобилен номер', address);
  await phone.press('Изпрати ми код');
  const code = await receiveSignInCode(address);
  await phone.fill('Код за вход', createWrongCode(code));
  await phone.waitForText('Кодът е грешен');
  await phone.capture('sign-in-code');
  await phone.fill('Код за вход', code);
  await phone.fill('Име', 'Александрина Константинова-Щур');
  await phone.capture('sign-in-name');
  await phone.press('Готово');

  await phone.press('Промени името');
  await phone.capture('profile-edit-name');
  await phone.press('Затвори');
  await phone.capture('profile-new-user');
  await phone.press('Излез');
  await phone.capture('profile-sign-out');
}
