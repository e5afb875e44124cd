import { fireEvent, waitFor } from '@testing-library/react-native';
import { createTestUser } from '../support/backend/test-users';
import { launchPhone } from '../support/phone/phone';
import { signInOnScreen } from '../support/steps/account-steps';
import { launchJournal, openCookLog, readServerEntries } from '../support/steps/journal-steps';

it("logs any dish through the journal's add button, with the chosen date, mood and note", async () => {
  const { phone, user } = await launchJournal();
  phone.clock.setTime('2027-01-08T12:00:00+02:00');
  await openCookLog(phone, 'Баница', 'banica');

  await phone.press('Вчера', 'radio');
  await phone.press('За душата', 'radio');
  await phone.fill('Бележка', ' С праз ');
  await phone.press('Запази');

  expect(await phone.findByRole('button', { name: 'Баница, С праз' })).toBeOnTheScreen();
  expect(await readServerEntries(user)).toMatchObject([
    { dishId: 'banitsa', cookedOn: '2027-01-07', mood: 'comfort', note: 'С праз', rating: null },
  ]);
});

it('dates an entry at 00:30 in Sofia with the local Monday', async () => {
  const { phone, user } = await launchJournal();
  phone.clock.setTime('2027-01-04T00:30:00+02:00');
  await openCookLog(phone, 'Баница');

  await phone.press('Запази');

  expect(await phone.findByLabelText('Най-често готвиш: в понеделник')).toBeOnTheScreen();
  expect(phone.getByLabelText('Седмицата от 4 януари: 1 ястие')).toBeOnTheScreen();
  await waitFor(async () => expect(await readServerEntries(user)).toMatchObject([{ cookedOn: '2027-01-04' }]));
});

it('keeps the sheet open with its input and an error when the storage write fails', async () => {
  const { phone } = await launchJournal();
  await openCookLog(phone, 'Баница');
  await phone.fill('Бележка', 'С праз');
  phone.storage.isWriteFailing = true;

  await phone.press('Запази');

  expect(await phone.findByRole('alert', { name: /Не успяхме да го запишем/ })).toBeOnTheScreen();
  expect(phone.getByLabelText('Бележка')).toHaveDisplayValue('С праз');
});

it('refuses a note of 281 characters without truncating it', async () => {
  const { phone } = await launchJournal();
  await openCookLog(phone, 'Баница');
  await phone.fill('Бележка', 'я'.repeat(281));

  await phone.press('Запази');

  expect(await phone.findByText('Съкрати бележката до 280 знака.')).toBeOnTheScreen();
  expect(phone.getByText('281 / 280')).toBeOnTheScreen();
});

it('asks before it discards a typed note', async () => {
  const { phone } = await launchJournal();
  await openCookLog(phone, 'Баница');
  await phone.fill('Бележка', 'С праз');

  await phone.press('Затвори');
  await phone.press('Не, остави го');

  expect(phone.getByLabelText('Бележка')).toHaveDisplayValue('С праз');
});

it('withdraws the discard question on a second close request', async () => {
  const { phone } = await launchJournal();
  await openCookLog(phone, 'Баница');
  await phone.fill('Бележка', 'С праз');
  await phone.press('Затвори');

  await phone.press('Затвори');

  expect(phone.getByRole('button', { name: 'Запази' })).toBeOnTheScreen();
});

it('opens empty again after the user confirms the discard', async () => {
  const { phone } = await launchJournal();
  await openCookLog(phone, 'Баница');
  await phone.fill('Бележка', 'С праз');
  await phone.press('Затвори');

  await phone.press('Изхвърли');
  await phone.waitUntilAbsent('Бележка');
  await phone.press('Баница');

  expect(await phone.findByLabelText('Бележка')).toHaveDisplayValue('');
});

it('saves one entry when Save is pressed twice', async () => {
  const { phone } = await launchJournal();
  await openCookLog(phone, 'Баница');
  const saveButton = phone.getByRole('button', { name: 'Запази' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await phone.findByText('Записано в дневника');
  expect(await phone.findByLabelText('Баница: 1 път')).toBeOnTheScreen();
});

it('shows when the dish was last cooked, with its newest note', async () => {
  const { phone } = await launchJournal([
    { dishId: 'banitsa', ageDays: 1 },
    { dishId: 'banitsa', ageDays: 5, note: 'На 180 градуса' },
    { dishId: 'banitsa', ageDays: 9, note: 'Загоря' },
  ]);

  await openCookLog(phone, 'Баница');

  expect(phone.getByText('Последно сготвено вчера')).toBeOnTheScreen();
  expect(phone.getByText('„На 180 градуса“')).toBeOnTheScreen();
});

it('opens the sheet for a guest once they have signed in', async () => {
  const { address } = await createTestUser();
  const phone = await launchPhone();
  await phone.press('За душата');
  await phone.press('Сготвих го');

  await signInOnScreen(phone, address);

  expect(await phone.findByLabelText('Бележка')).toBeOnTheScreen();
});

it('opens no second Personality when the fifth entry is logged from the locked one', async () => {
  const { phone } = await launchJournal(Array.from({ length: 4 }, () => ({ dishId: 'ramen' })));
  await phone.press(/^Кулинарната ти личност/);
  await openCookLog(phone, 'Баница');
  await phone.press('Запази');
  await phone.findByRole('button', { name: 'Сподели картичката' });

  await phone.press('Назад');

  expect(await phone.findByRole('heading', { name: 'Дневник' })).toBeOnTheScreen();
});

describe('with 3 Bulgarian and 2 comfort entries', () => {
  const entries = ['banitsa', 'banitsa', 'banitsa', 'ramen', 'ramen'].map((dishId) => ({ dishId, ageDays: 1 }));

  it('opens Personality once, after the sheet has closed, when an entry changes the type', async () => {
    const { phone } = await launchJournal(entries);
    await openCookLog(phone, 'Рамен');

    await phone.press('Запази');

    await phone.findByRole('heading', { name: 'Твоята личност' });
    expect(phone.getByText('Шампион по уют')).toBeOnTheScreen();
    expect(phone.queryByLabelText('Бележка', { includeHiddenElements: true })).toBeNull();
    await phone.press('Назад');
    expect(await phone.findByRole('heading', { name: 'Дневник' })).toBeOnTheScreen();
  });

  it('shows only a toast when an entry leaves the type unchanged', async () => {
    const { phone } = await launchJournal(entries);
    await openCookLog(phone, 'Баница');

    await phone.press('Запази');

    await phone.findByText('Записано в дневника');
    expect(phone.queryByText('Твоята личност')).toBeNull();
  });
});
