import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/backend/project-paths';
import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { getAdmin } from '../../../tests/support/backend/admin';
import { createTestUser } from '../../../tests/support/backend/test-users';
import type { ScenarioContext, ScenarioPhone } from '../scenario';

const LONG_DISH_NAME = 'Свинска кавърма в гювече с праз, гъби и много люти чушлета';
const PHOTO_DISH_IDS = ['kavarma', 'shopska-salata', 'tarator', 'banitsa', 'musaka', 'ramen'];
const UPLOAD_URL_PATTERN = /\/photos\/(?!draft-)/;

export async function runScenario({ openPhone }: ScenarioContext): Promise<void> {
  const readerPhone = await openPhone();
  await readerPhone.signIn(TEST_LOGINS.mira.address);
  await captureFeed(readerPhone);
  await captureSavedRecipes(readerPhone);

  const author = await createTestUser({ displayName: 'Александрина Константинова-Щур' });
  const authorPhone = await openPhone();
  await authorPhone.signIn(author.address);
  await captureEmptyLists(authorPhone);
  await captureEditor(authorPhone);
  await capturePublishing(authorPhone);
  await captureOwnPost(authorPhone, author.userId);
}

async function captureFeed(phone: ScenarioPhone): Promise<void> {
  await phone.openTab('Публикации');
  await phone.waitForText('Кебапчета');
  await phone.capture('feed');
  await phone.press('Кебапчета');
  await phone.capture('post-detail');
  await phone.press('Следваща снимка');
  await phone.waitForText('2 от 3');
  await phone.capture('post-detail-second-photo');
  await phone.press('Назад');

  await phone.fill('Търси по град', 'bqla');
  await phone.capture('feed-city-search');
  await phone.press('Бяла, обл. Варна');
  await phone.waitForText('Тук още няма публикации');
  await phone.capture('feed-empty');
  await phone.press('Покажи всички');
  await phone.waitForText('Кебапчета');

  await phone.page.context().setOffline(true);
  await phone.waitForText('Нямаш връзка');
  await phone.capture('feed-offline');
  await phone.page.context().setOffline(false);
}

async function captureSavedRecipes(phone: ScenarioPhone): Promise<void> {
  await phone.openTab('Профил');
  await phone.capture('profile-posts');
  await phone.press('Запазени рецепти');
  await phone.press('Шакшука');
  await phone.capture('post-detail-recipe');
  await phone.press('Назад');
  await phone.capture('saved-recipes');

  // The drag is never released, so the seeded recipe stays saved.
  await phone.page.mouse.move(230, 150);
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, 150, { steps: 10 });
  await phone.capture('saved-recipes-swipe');
}

async function captureEmptyLists(phone: ScenarioPhone): Promise<void> {
  await phone.openTab('Профил');
  await phone.press('Запазени рецепти');
  await phone.waitForText('Още нямаш запазени рецепти');
  await phone.capture('saved-recipes-empty');
  await phone.press('Назад');

  await phone.page.context().setOffline(true);
  await phone.press('Моите публикации');
  await phone.capture('my-posts-offline');
  await phone.page.context().setOffline(false);
  await phone.waitForText('Още нямаш публикации');
  await phone.capture('my-posts-empty');
}

async function captureEditor(phone: ScenarioPhone): Promise<void> {
  await phone.press('Нова публикация');
  await phone.capture('post-editor');
  await phone.press('Публикувай');
  await phone.capture('post-editor-errors');

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Галерия');
  const photoPaths = PHOTO_DISH_IDS.map((dishId) => path.join(PROJECT_DIRECTORY, `assets/dishes/${dishId}.webp`));
  await (await fileChooser).setFiles(photoPaths);
  await phone.waitForText('Корица');
  await phone.fill('Ястие', LONG_DISH_NAME);
  await phone.capture('post-editor-photos');

  await phone.press('Близкоизточна', 'radio');
  await phone.press('4 звезди', 'radio');
  await phone.press('В заведение', 'radio');
  await phone.fill('Заведение', 'Ресторант-градина „При старата воденица на дядо Либен край реката“');
  await phone.fill('Град или село', 'bqla');
  await phone.waitForText('Има повече от един град');
  await phone.capture('post-editor-ambiguous-city');
  await phone.fill('Град или село', 'tarnovo');
  await phone.capture('post-editor-city');
  await phone.press('Велико Търново, обл. Велико Търново');

  await phone.fill('Как беше? (по желание)', 'Дойде още вряща. Чакахме я половин час и не съжаляваме.');
  await phone.press('Добави рецепта');
  await phone.fill('Продукти, по един на ред', '- 1.5 кг свински врат\n- 3 стръка праз\n- 300 г гъби');
  await phone.fill('Стъпки, по една на ред', '1. Запържи месото.\n2. Добави праза и гъбите.\n3. Печи 40 минути.');
  await phone.fill('Порции (по желание)', '6');
  await phone.capture('post-editor-recipe');
}

async function capturePublishing(phone: ScenarioPhone): Promise<void> {
  await phone.page.route(
    UPLOAD_URL_PATTERN,
    async (route) => {
      await phone.capture('post-editor-uploading');
      await route.abort();
    },
    { times: 1 },
  );
  await phone.press('Публикувай');
  await phone.waitForText('Снимките не се качиха');
  await phone.capture('post-editor-failed');

  await phone.restart();
  await phone.openTab('Публикации');
  await phone.waitForText('Кебапчета');
  await phone.capture('feed-failed-draft');
  await phone.press('Изхвърли');
  await phone.capture('feed-discard-draft');
  await phone.press('Отказ');
  await phone.press('Опитай пак');
  await phone.waitForText('Публикувано.');
  await phone.capture('feed-published');
  await phone.restart();
}

async function captureOwnPost(phone: ScenarioPhone, authorId: string): Promise<void> {
  const { docs } = await getAdmin().firestore.collection('posts').where('authorId', '==', authorId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ status: 'hidden', hiddenReason: 'reports' })));
  await phone.openTab('Профил');
  await phone.press('Моите публикации');
  await phone.waitForText('В процес на проверка');
  await phone.capture('my-posts');
  await phone.press(LONG_DISH_NAME);
  await phone.capture('post-detail-under-review');

  await phone.press('Редактирай публикацията');
  await phone.capture('post-editor-edit');
  await phone.press('Назад');
  await phone.press('Изтрий публикацията');
  await phone.capture('post-detail-delete');
  await phone.press('Изтрий');
  await phone.waitForText('Публикацията е изтрита');
}
