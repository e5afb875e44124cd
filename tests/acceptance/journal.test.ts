import { waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SeedEntry } from '../../dev/seed/seed-journals';
import { findDisplayedDish } from '../support/steps/dish-steps';
import { launchJournal, readServerEntries } from '../support/steps/journal-steps';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const FOUR_ENTRIES: readonly SeedEntry[] = [
  { dishId: 'banitsa', mood: 'bulgarian' },
  { dishId: 'musaka', mood: 'bulgarian' },
  { dishId: 'ramen', mood: 'comfort' },
  { dishId: 'sushi', mood: 'fancy' },
];

async function logFifthEntry() {
  const { phone } = await launchJournal(FOUR_ENTRIES);
  await phone.openTab('Начало');
  await phone.press('Българско');
  await phone.press('Сготвих го');
  await phone.press('Запази');
  await phone.findByRole('heading', { name: 'Твоята личност' });
  return phone;
}

it('acceptance check 3: an entry logged offline appears at once and syncs after going back online', async () => {
  const { phone, user } = await launchJournal();
  phone.setNetwork('offline');
  await phone.press('Избери ястие');
  await phone.press('За душата');
  const dish = await findDisplayedDish(phone);

  await phone.press('Сготвих го');
  await phone.press('4 звезди', 'radio');
  await phone.press('Запази');
  await phone.findByText('Записано в дневника');
  await phone.press('Назад');
  await phone.openTab('Дневник');

  expect(await phone.findByLabelText(`${dish.name}, Оценка 4 от 5, За душата, Чака синхронизация`)).toBeOnTheScreen();
  expect(await readServerEntries(user)).toEqual([]);

  phone.setNetwork('online');

  await phone.waitUntilAbsent('Чака синхронизация');
  expect(await readServerEntries(user)).toMatchObject([{ dishId: dish.id, mood: 'comfort', rating: 4 }]);
});

it('acceptance check 4: the fifth entry, with 3 of 5 Bulgarian, opens Personality with Bulgarian Soul', async () => {
  const phone = await logFifthEntry();

  expect(phone.getByText('Българска душа')).toBeOnTheScreen();
});

it('acceptance check 5: deleting one of five entries locks the personality again', async () => {
  const phone = await logFifthEntry();
  await phone.press('Назад');
  await phone.findByRole('button', { name: 'Друго' });
  await phone.press('Назад');
  await phone.openTab('Дневник');

  await phone.press(/^Рамен/);
  await phone.press('Изтрий');
  await phone.findByText('Записът е изтрит');
  await phone.press(/^Кулинарната ти личност/);

  await phone.findByRole('heading', { name: 'Личността ти още къкри' });
  expect(phone.getByText('Сготви още 1 ястие, за да я отключиш')).toBeOnTheScreen();
  expect(phone.getByRole('progressbar', { name: '4 от 5' })).toBeOnTheScreen();
});

it('acceptance check 12: "Share card" opens a 1080×1920 image in the share sheet', async () => {
  // As in the native modules: iOS multiplies the size by the screen scale and returns a path; Android does neither.
  jest
    .mocked(captureRef)
    .mockImplementation(async (_view, { width = 0, height = 0 } = {}) =>
      Platform.OS === 'ios'
        ? `/cache/${width * PixelRatio.get()}x${height * PixelRatio.get()}.png`
        : `file:///cache/${width}x${height}.png`,
    );
  const { phone } = await launchJournal([...FOUR_ENTRIES, { dishId: 'tarator' }]);
  await phone.press(/^Кулинарната ти личност/);

  await phone.press('Сподели картичката');

  await waitFor(() =>
    expect(phone.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/1080x1920.png',
      mimeType: 'image/png',
    }),
  );
});
