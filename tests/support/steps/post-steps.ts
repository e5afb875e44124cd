import { fireEvent } from '@testing-library/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Phone } from '../phone/phone';
import { setNextGallerySelection } from '../photos/picker-results';

export async function filterFeedByCity(phone: Phone, cityName: string): Promise<void> {
  await phone.openTab('Публикации');
  await phone.fill('Търси по град', cityName);
  fireEvent(phone.getByLabelText('Търси по град'), 'submitEditing');
  // The store applies the filter asynchronously, and until then the list shows the posts of other tests.
  await flushPromises();
}

export async function openNewPost(phone: Phone): Promise<void> {
  await phone.openTab('Публикации');
  await phone.press('Нова публикация');
}

type ProfileListTitle = 'Моите публикации' | 'Запазени рецепти' | 'Блокирани потребители';

export async function openProfileList(phone: Phone, title: ProfileListTitle): Promise<void> {
  await phone.openTab('Профил');
  await phone.press(title);
}

/** Fills the required fields of an empty form, for a dish named Мусака. */
export async function fillRequiredFields(
  phone: Phone,
  { cityName = 'София', photoSubjects = ['plate'] } = {},
): Promise<void> {
  setNextGallerySelection(...photoSubjects);
  await phone.press('Галерия');
  await phone.findByText('Корица');
  await phone.fill('Ястие', 'Мусака');
  await phone.press('Българска', 'radio');
  await phone.press('4 звезди', 'radio');
  await phone.fill('Град или село', cityName);
}
