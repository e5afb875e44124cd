import { seedJournal, type SeedEntry } from '../../../dev/seed/seed-journals';
import { getAdmin } from '../backend/admin';
import { createTestUser, type TestUser } from '../backend/test-users';
import { launchPhone, type LaunchOptions, type Phone } from '../phone/phone';

/** Signs in a new user whose server journal holds `entries`, and opens Journal once they are restored. */
export async function launchJournal(entries: readonly SeedEntry[] = [], options: LaunchOptions = {}) {
  const user = await createTestUser();
  await seedJournal(getAdmin(), user.userId, entries);
  const phone = await launchPhone({ ...options, user });
  await phone.openTab('Дневник');
  await phone.findByText(entries.length > 0 ? 'Сготвено по седмици' : 'Още нищо не е сготвено');
  return { phone, user };
}

/** From Journal to the cook-log sheet of `dishName`, through the add button and the dish search. */
export async function openCookLog(phone: Phone, dishName: string, query = dishName) {
  await phone.press('Запиши ястие');
  await phone.fill('Ястие или продукт', query);
  await phone.press(dishName);
  await phone.findByLabelText('Бележка');
}

export async function readServerEntries({ userId }: TestUser) {
  const snapshot = await getAdmin().firestore.collection(`users/${userId}/cookEntries`).get();
  return snapshot.docs.map((document) => document.data());
}
