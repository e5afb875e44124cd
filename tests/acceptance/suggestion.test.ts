import { DISHES } from '@domain/dishes/catalogue/dishes';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { launchPhone } from '../support/phone/phone';
import { findDisplayedDish } from '../support/steps/dish-steps';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));

it('acceptance check 1: six comfort dishes appear with their taglines, and none repeats', async () => {
  const phone = await launchPhone({ isFreshInstall: true });
  await phone.press('Пропусни');
  await phone.press('Продължи без профил');
  const dishes = [];

  for (const button of ['За душата', 'Друго', 'Друго', 'Друго', 'Друго', 'Друго']) {
    await phone.press(button);
    const dish = await findDisplayedDish(phone);
    expect(phone.getByText(dish.tagline)).toBeOnTheScreen();
    dishes.push(dish);
  }

  expect(new Set(dishes).size).toBe(6);
  expect(DISHES.filter((dish) => dish.moods.includes('comfort'))).toEqual(expect.arrayContaining(dishes));
});

it('acceptance check 2: with location denied, the map app opens a text search for the dish', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false } as never);
  const phone = await launchPhone();
  await phone.press('Българско');
  const query = encodeURIComponent((await findDisplayedDish(phone)).mapQuery);

  await phone.press('Къде наблизо');

  await phone.findByRole('button', { name: 'Къде наблизо', busy: false });
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`,
  );
});
