import { SAMPLE_RECIPE } from '@domain/posts/__fixtures__/posts';
import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { getAdmin } from '../support/backend/admin';
import { createTestPost, createTestSavedRecipe, createUniqueCity } from '../support/backend/test-posts';
import { createTestUser } from '../support/backend/test-users';
import { launchPhone } from '../support/phone/phone';
import { openModeration } from '../support/steps/moderation-steps';
import { filterFeedByCity, openProfileList } from '../support/steps/post-steps';

describe('the Refresh button', () => {
  it('shows a new post in the feed', async () => {
    const city = createUniqueCity();
    const phone = await launchPhone({ user: await createTestUser() });
    await filterFeedByCity(phone, city.city);
    await phone.findByText(/Тук още няма публикации/);
    await createTestPost({ ...city, dishName: 'Таратор' });

    await phone.press('Обнови');

    expect(await phone.findByText('Таратор')).toBeOnTheScreen();
  });

  it.each(['Моите публикации', 'Запазени рецепти'] as const)('shows a post from another phone in %s', async (title) => {
    const user = await createTestUser();
    const createSavedPost = async (dishName: string) => {
      const post = await createTestPost({ authorId: user.userId, dishName, recipe: SAMPLE_RECIPE });
      await createTestSavedRecipe(user.userId, post.id);
    };
    await createSavedPost('Мусака');
    const phone = await launchPhone({ user });
    await openProfileList(phone, title);
    await phone.findByText('Мусака');
    await createSavedPost('Таратор');

    await phone.press('Обнови');

    expect(await phone.findByText('Таратор')).toBeOnTheScreen();
  });

  it('shows a block from another phone', async () => {
    const user = await createTestUser();
    const phone = await launchPhone({ user });
    await openProfileList(phone, 'Блокирани потребители');
    await phone.findByText('Нямаш блокирани потребители');
    await getAdmin()
      .firestore.doc(`users/${user.userId}/blockedUsers/georgi`)
      .set({ blockedUserId: 'georgi', displayName: 'Георги', blockedAt: new Date() });

    await phone.press('Обнови');

    expect(await phone.findByText('Георги')).toBeOnTheScreen();
  });

  it('removes a user whom another moderator has reinstated', async () => {
    const suspendedUser = await createTestUser({ displayName: 'Ангел' });
    const profileReference = getAdmin().firestore.doc(`users/${suspendedUser.userId}`);
    await profileReference.update({ isSuspended: true });
    const phone = await launchPhone({ user: await createTestUser({ isModerator: true }) });
    await openModeration(phone);
    await phone.press('Спрени', 'radio');
    await phone.findByText('Ангел');
    await profileReference.update({ isSuspended: false });

    await phone.press('Обнови');

    await phone.waitUntilAbsent('Ангел');
    expect(phone.getByRole('radio', { name: 'Спрени' })).toBeChecked();
  });
});

describe("the Next button of a post's photos", () => {
  async function launchAtFirstPhoto() {
    const user = await createTestUser();
    const photos = ['a', 'b'].map((fileId) => ({
      fileId,
      url: `dev-media://photos/${fileId}.jpg`,
      width: 8,
      height: 6,
    }));
    await createTestPost({ authorId: user.userId, dishName: 'Мусака', photos });
    const phone = await launchPhone({ user });
    await openProfileList(phone, 'Моите публикации');
    await phone.press('Мусака');
    fireEvent(await phone.findByLabelText('Снимки'), 'layout', { nativeEvent: { layout: { width: 300 } } });

    return phone;
  }

  it('scrolls to the next photo', async () => {
    const phone = await launchAtFirstPhoto();

    await phone.press('Следваща снимка');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 300, animated: true });
  });

  it('announces the number of that photo to a screen reader', async () => {
    const phone = await launchAtFirstPhoto();

    await phone.press('Следваща снимка');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 от 2');
  });
});
