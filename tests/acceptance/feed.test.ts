import { createTestPost, createUniqueCity, readPostsOfAuthor } from '../support/backend/test-posts';
import { createTestUser } from '../support/backend/test-users';
import { launchPhone } from '../support/phone/phone';
import { fillRequiredFields, filterFeedByCity, openNewPost } from '../support/steps/post-steps';

it('acceptance check 9: publishing without a photo is blocked with a photo-required message', async () => {
  const user = await createTestUser();
  const phone = await launchPhone({ user });
  await openNewPost(phone);
  await fillRequiredFields(phone);
  await phone.press('Махни снимка 1');

  await phone.press('Публикувай');

  // Beside the photos and beside the button.
  expect(await phone.findAllByText('Добави поне една снимка.')).toHaveLength(2);
  expect(await readPostsOfAuthor(user.userId)).toEqual([]);
});

it('acceptance check 10: a city and Italian show the post, and Japanese shows the empty state', async () => {
  const city = createUniqueCity();
  await createTestPost({ ...city, cuisine: 'italian', dishName: 'Лазаня' });
  await createTestPost({ ...createUniqueCity(), cuisine: 'japanese', dishName: 'Суши' });
  const phone = await launchPhone({ user: await createTestUser() });
  await filterFeedByCity(phone, city.city);

  await phone.press('Италианска', 'radio');
  await phone.findByRole('radio', { name: 'Италианска', checked: true });
  expect(await phone.findByRole('button', { name: 'Лазаня' })).toBeOnTheScreen();

  await phone.press('Японска', 'radio');
  expect(await phone.findByText('Тук още няма публикации — нека първата е твоя')).toBeOnTheScreen();
  expect(phone.queryByText('Лазаня')).toBeNull();
});
