import type { Phone } from '../phone/phone';
import { createScreenDriver } from '../phone/screen-driver';

/** From a list that shows `dishName`. */
export async function openReportSheet(phone: Phone, dishName = 'Мусака'): Promise<void> {
  await phone.press(dishName);
  await phone.press('Подай сигнал или блокирай');
}

/** In the report sheet. */
export async function sendSpamReport(phone: Phone): Promise<void> {
  await phone.press('Спам или реклама', 'radio');
  await phone.press('Изпрати сигнала');
  await phone.findByText('Благодарим ти');
}

/** From the report sheet back to the list that the post was opened from. */
export async function blockAuthor(phone: Phone): Promise<void> {
  await phone.press('Блокирай автора');
  await phone.press('Блокирай');
  await phone.findByText(/^Блокирахме/);
}

export async function openModeration(phone: Phone): Promise<void> {
  await phone.openTab('Профил');
  await phone.press('Модерация');
}

/** Returns a driver for one card, because the queue also holds the posts of other tests. */
export async function findModeratedPost(phone: Phone, postId: string) {
  return createScreenDriver(await phone.findByTestId(`moderated-post-${postId}`));
}
