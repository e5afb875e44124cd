import type { ScenarioContext } from '../scenario';

export async function runScenario({ openPhone }: ScenarioContext): Promise<void> {
  const phone = await openPhone();
  await phone.continueAsGuest();
  await phone.capture('home-first-launch');
  await phone.press('Не сега');
  await phone.capture('home');

  await phone.press('Българско');
  await phone.capture('suggestion');
  await phone.press('Не ми го предлагай повече');
  await phone.capture('suggestion-hidden');
  await phone.restart();

  await phone.press('Какво не ядеш');
  await phone.press('Вегетарианско', 'checkbox');
  await phone.press('Без глутен', 'checkbox');
  await phone.capture('diet-settings');
  await phone.press('Назад');

  await phone.press('Търси ястие');
  await phone.fill('Ястие или продукт', 'ананас на фурна');
  await phone.capture('dish-search-empty');
  await phone.fill('Ястие или продукт', 'sirene');
  await phone.capture('dish-search');
  await phone.fill('Ястие или продукт', 'banica');
  await phone.press('Баница');
  await phone.capture('recipe');
  await phone.page.getByRole('checkbox').first().click();
  await phone.page.getByText('Приготвяне').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await phone.capture('recipe-steps');

  await phone.page.clock.setSystemTime('2027-12-23T12:00:00');
  await phone.restart();
  await phone.waitForText('Утре е Бъдни вечер');
  await phone.capture('home-holidays');
  await phone.press('Утре е Бъдни вечер');
  await phone.capture('holiday');
}
