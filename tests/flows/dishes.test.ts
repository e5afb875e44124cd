import { DISHES } from '@domain/dishes/catalogue/dishes';
import { filterDishesByDiet } from '@domain/dishes/diet';
import { filterDishesByMood } from '@domain/dishes/suggestion';
import { useKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Socket } from 'node:net';
import { AccessibilityInfo } from 'react-native';
import { createPhone, launchPhone, type Phone } from '../support/phone/phone';
import { findDisplayedDish, openRecipe } from '../support/steps/dish-steps';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));

async function enableDiets(phone: Phone, ...labels: string[]) {
  await phone.press('Какво не ядеш');
  for (const label of labels) await phone.press(label, 'checkbox');
  await phone.press('Назад');
}

describe('a guest', () => {
  it('gets a dish on a fresh install without opening a connection', async () => {
    const connect = jest.spyOn(Socket.prototype, 'connect');
    const phone = await launchPhone({ isFreshInstall: true });

    for (const button of ['Напред', 'Напред', 'Да започваме', 'Продължи без профил', 'Изискано'])
      await phone.press(button);

    expect((await findDisplayedDish(phone)).moods).toContain('fancy');
    expect(connect).not.toHaveBeenCalled();
  });

  it('sees onboarding only once', async () => {
    const phone = await launchPhone({ isFreshInstall: true });
    await phone.press('Пропусни');
    await phone.press('Продължи без профил');

    await phone.restart({ isFreshInstall: true });

    expect(await phone.findByText('Какво ти се хапва?')).toBeOnTheScreen();
  });

  it('does not see the slides again after leaving the app at the sign-in step', async () => {
    const phone = await launchPhone({ isFreshInstall: true });
    await phone.press('Пропусни');

    await phone.restart({ isFreshInstall: true });

    expect(await phone.findByText('Влез в Хапка')).toBeOnTheScreen();
  });

  it('is not asked for the location before tapping "Where nearby"', async () => {
    const phone = await launchPhone();

    await phone.press('Българско');
    await findDisplayedDish(phone);

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('a recipe', () => {
  async function launchAtBanitsa() {
    const phone = await launchPhone();
    await openRecipe(phone, 'Баница');
    return phone;
  }

  it('opens from Suggestion', async () => {
    const phone = await launchPhone();
    await phone.press('Българско');

    await phone.press('Виж рецептата');

    expect(await phone.findByText('Приготвяне')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await launchAtBanitsa();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('scales a checked ingredient and keeps it checked', async () => {
    const phone = await launchAtBanitsa();
    await phone.press('Бяло сирене – 400 г', 'checkbox');

    for (let servings = 6; servings > 3; servings -= 1) await phone.press('По-малко порции');

    expect(phone.getByRole('checkbox', { name: 'Бяло сирене – 200 г' })).toBeChecked();
  });

  it('announces the changed servings to a screen reader', async () => {
    const phone = await launchAtBanitsa();

    await phone.press('Повече порции');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('7 порции');
  });

  it('is shared as text for the chosen servings', async () => {
    const phone = await launchAtBanitsa();
    await phone.press('Повече порции');

    await phone.press('Сподели рецептата');

    expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Баница \(7 порции\)\n\nПродукти:\n• .+\n\nПриготвяне:\n1\. /s),
    );
  });
});

describe('diets', () => {
  it('are offered once', async () => {
    const phone = await launchPhone();
    await phone.press('Не сега');

    await phone.restart();

    await phone.findByText('Какво ти се хапва?');
    expect(phone.queryByRole('button', { name: 'Не сега' })).toBeNull();
  });

  it('are set from Profile and shown as chips on Home after a restart', async () => {
    const phone = await launchPhone();
    await phone.openTab('Профил');
    await enableDiets(phone, 'Постно');

    await phone.restart();

    expect(await phone.findByRole('button', { name: 'Включен режим: Постно' })).toBeOnTheScreen();
  });

  it('apply to suggestions', async () => {
    const phone = await launchPhone();
    await enableDiets(phone, 'Постно');
    const dishes = [];

    for (const button of ['Българско', ...Array(10).fill('Друго')]) {
      await phone.press(button);
      dishes.push(await findDisplayedDish(phone));
    }

    expect(filterDishesByDiet(dishes, ['fasting'])).toEqual(dishes);
  });

  it('are named on a searched recipe that does not fit them', async () => {
    const phone = await launchPhone();
    await enableDiets(phone, 'Вегетарианско', 'Без глутен');

    await openRecipe(phone, 'Баница');

    expect(phone.getByText('Тази рецепта не пасва на режима ти: „Без глутен“.')).toBeOnTheScreen();
  });
});

describe('a mood with no allowed dish', () => {
  async function launchWithEmptyMood() {
    const phone = await launchPhone();
    await enableDiets(phone, 'Постно', 'Без глутен');
    await phone.press('Изискано');
    const { length: dishCount } = filterDishesByDiet(filterDishesByMood(DISHES, 'fancy'), ['fasting', 'no_gluten']);
    for (let index = 0; index < dishCount; index += 1) await phone.press('Не ми го предлагай повече');
    return phone;
  }

  it('says which settings to relax', async () => {
    const phone = await launchWithEmptyMood();

    expect(await phone.findByText(/изключи „Постно“ или „Без глутен“ или върни някое от скритите/)).toBeOnTheScreen();
  });

  it('shows a dish once a setting is relaxed', async () => {
    const phone = await launchWithEmptyMood();

    await phone.press('Промени настройките');
    await phone.press('Постно', 'checkbox');
    await phone.press('Назад');

    expect((await findDisplayedDish(phone)).moods).toContain('fancy');
  });

  it('stays empty when a diet is turned off and on again', async () => {
    const phone = await launchWithEmptyMood();

    await phone.press('Промени настройките');
    await phone.press('Постно', 'checkbox');
    await phone.press('Постно', 'checkbox');
    await phone.press('Назад');

    expect(await phone.findByText('Нищо не пасва на настройките ти')).toBeOnTheScreen();
  });
});

describe('a hidden dish', () => {
  // The first candidate is always drawn, so without hiding it recurs as the twelfth dish.
  async function launchWithHiddenDish() {
    const phone = await launchPhone({ overrideAdapters: () => ({ getRandom: () => 0 }) });
    await phone.press('Българско');
    const hiddenDish = await findDisplayedDish(phone);
    await phone.press('Не ми го предлагай повече');
    return { phone, hiddenDish };
  }

  it('is not suggested again', async () => {
    const { phone, hiddenDish } = await launchWithHiddenDish();

    for (let drawCount = 0; drawCount < 12; drawCount += 1) {
      expect(await findDisplayedDish(phone)).not.toBe(hiddenDish);
      await phone.press('Друго');
    }
  });

  it('is announced to a screen reader through its toast', async () => {
    const { hiddenDish } = await launchWithHiddenDish();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `Няма да ти предлагаме повече: ${hiddenDish.name}`,
    );
  });

  it('returns on Undo', async () => {
    const { phone, hiddenDish } = await launchWithHiddenDish();

    await phone.press('Върни');

    expect(await findDisplayedDish(phone)).toBe(hiddenDish);
  });

  it('is brought back from the list in the settings', async () => {
    const { phone, hiddenDish } = await launchWithHiddenDish();
    await phone.restart();
    await phone.press('Какво не ядеш');

    await phone.press(`Върни в предложенията: ${hiddenDish.name}`);

    expect(phone.queryByText(hiddenDish.name)).toBeNull();
  });
});

describe('search', () => {
  it('opens a dish typed in Latin letters with its recipe and actions', async () => {
    const phone = await launchPhone();
    await phone.press('Търси ястие');

    await phone.fill('Ястие или продукт', '6kembe 4orba');
    await phone.press('Шкембе чорба');

    for (const text of ['Продукти', 'Къде наблизо', 'Сготвих го'])
      expect(await phone.findByText(text)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    const phone = await launchPhone();
    await phone.press('Търси ястие');

    await phone.fill('Ястие или продукт', 'жълтурче');

    expect(await phone.findByText('Не намерихме такова ястие')).toBeOnTheScreen();
  });
});

describe('the holiday card', () => {
  it("leads to the holiday's dishes", async () => {
    const phone = await createPhone();
    phone.clock.setTime('2027-12-03T09:00:00');
    await phone.launch();

    await phone.press('След 3 дни е Никулден');

    expect(await phone.findByRole('button', { name: 'Пълнен шаран' })).toBeOnTheScreen();
  });

  it('appears when the app returns to the foreground on a later day', async () => {
    const phone = await createPhone();
    phone.clock.setTime('2027-04-27T09:00:00');
    await phone.launch();
    phone.setForeground(false);

    phone.clock.setTime('2027-05-01T09:00:00');
    phone.setForeground(true);

    expect(await phone.findByRole('button', { name: 'Утре е Великден' })).toBeOnTheScreen();
  });
});
