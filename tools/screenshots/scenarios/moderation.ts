import { buildDishImageUrl } from '../../../dev/media/media-url';
import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { createTestPost } from '../../../tests/support/backend/test-posts';
import { createTestReport } from '../../../tests/support/backend/test-reports';
import { createTestUser } from '../../../tests/support/backend/test-users';
import type { ScenarioContext, ScenarioPhone } from '../scenario';

const AUTHOR_NAME = 'Константин-Александър Щерионов';
const DISH_NAME = 'Пилешки сач с гъби, кашкавал, бекон и три вида люти чушлета';
const PHOTO_DISH_IDS = ['pileshki-sach', 'snezhanka', 'lyutenitsa', 'postna-pitka', 'krem-karamel'];
const DELETE_ACCOUNT_URL_PATTERN = /\/deleteAccount$/;

/** One post is reported, hidden and finally deleted with its author's account, so the seed stays as it was. */
export async function runScenario({ openPhone }: ScenarioContext): Promise<void> {
  const author = await createTestUser({ displayName: AUTHOR_NAME });
  const post = await createTestPost({
    authorId: author.userId,
    authorName: AUTHOR_NAME,
    dishName: DISH_NAME,
    text: 'Поръчай през моята връзка и получаваш отстъпка. '.repeat(6),
    photos: PHOTO_DISH_IDS.map((dishId) => ({
      fileId: `${author.userId}_${dishId}.jpg`,
      url: buildDishImageUrl(dishId),
      width: 900,
      height: 900,
    })),
  });
  await createTestReport(post.id, { reason: 'offensive' });

  const readerPhone = await openPhone();
  await readerPhone.signIn((await createTestUser()).address);
  await captureReporting(readerPhone);
  await captureBlocking(readerPhone);

  const authorPhone = await openPhone();
  await authorPhone.signIn(author.address);
  await submitEditOffline(authorPhone);

  const moderatorPhone = await openPhone();
  await moderatorPhone.signIn(TEST_LOGINS.moderator.address);
  await captureQueue(moderatorPhone, post.id);

  await captureSuspension(authorPhone);
  await captureDeletion(authorPhone);

  await captureAbout(await openPhone());
}

async function captureReporting(phone: ScenarioPhone): Promise<void> {
  await phone.openTab('Публикации');
  await phone.press(DISH_NAME);
  await phone.press('Подай сигнал или блокирай');
  await phone.capture('report-sheet');
  await phone.fill('Коментар (по желание)', 'Една и съща реклама. '.repeat(25));
  await phone.press('Изпрати сигнала');
  await phone.capture('report-sheet-invalid');
  await phone.press('Спам или реклама', 'radio');
  await phone.fill('Коментар (по желание)', 'Една и съща реклама под всяко ястие, вече трети ден.');
  await phone.press('Изпрати сигнала');
  await phone.waitForText('Благодарим ти');
  await phone.capture('report-sent');
  await phone.press('Готово');
  await phone.capture('post-reported');
}

async function captureBlocking(phone: ScenarioPhone): Promise<void> {
  await phone.press('Подай сигнал или блокирай');
  await phone.press('Блокирай автора');
  await phone.waitForText('Да блокираме ли автора?');
  await phone.capture('block-confirmation');
  await phone.press('Блокирай');
  await phone.waitForText('Блокирахме');
  await phone.openTab('Профил');
  await phone.press('Блокирани потребители');
  await phone.capture('blocked-users');
  await phone.press(`Отблокирай: ${AUTHOR_NAME}`);
  await phone.waitForText('Нямаш блокирани');
  await phone.capture('blocked-users-empty');
}

async function captureQueue(phone: ScenarioPhone, postId: string): Promise<void> {
  await phone.openTab('Профил');
  await phone.press('Модерация');
  await phone.waitForText('Скрита автоматично');
  await phone.capture('moderation-queue');

  const card = phone.page.getByTestId(`moderated-post-${postId}`);
  const hideButton = card.getByRole('button', { name: 'Скрий' });
  await phone.page.getByRole('button', { name: 'Спри автора' }).first().scrollIntoViewIfNeeded();
  await hideButton.evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await phone.capture('moderation-queue-visible-post');
  await hideButton.click();
  await phone.waitForText('Публикацията е скрита');

  await phone.press('Скрити', 'radio');
  await card.waitFor();
  await phone.capture('moderation-hidden');
  await card.getByRole('button', { name: 'Спри автора' }).click();
  await phone.capture('moderation-suspend');
  await phone.press('Спри');
  await phone.waitForText('Авторът е спрян');
  await phone.press('Спрени', 'radio');
  await phone.waitForText('Пусни пак');
  await phone.capture('moderation-suspended-users');
}

async function submitEditOffline(phone: ScenarioPhone): Promise<void> {
  await phone.openTab('Профил');
  await phone.press('Моите публикации');
  await phone.press(DISH_NAME);
  await phone.press('Редактирай публикацията');
  await phone.fill('Ястие', 'Пилешки сач');
  await phone.page.context().setOffline(true);
  await phone.press('Запази промените');
  await phone.waitForText('Опитай пак');
  await phone.page.context().setOffline(false);
}

/** The suspension arrives while the editor is open. */
async function captureSuspension(phone: ScenarioPhone): Promise<void> {
  await phone.waitForText('Публикуването ти е спряно');
  await phone.capture('post-editor-suspended');
  await phone.press('Назад');
  await phone.capture('post-draft-suspended');
  await phone.press('Назад');
  await phone.press(DISH_NAME);
  await phone.capture('post-hidden-by-moderator');
  await phone.press('Назад');
  await phone.press('Назад');
  await phone.capture('profile-suspended');
}

async function captureDeletion(phone: ScenarioPhone): Promise<void> {
  await Promise.all([phone.page.waitForEvent('download'), phone.press('Изтегли данните си')]);
  await phone.capture('profile-account');
  await phone.press('Изтрий профила');
  await phone.capture('delete-account');
  await phone.press('Изтрий профила ми');
  await phone.capture('delete-account-confirmation');

  await phone.page.route(DELETE_ACCOUNT_URL_PATTERN, async (route) => {
    await phone.capture('delete-account-pending');
    await route.abort();
  });
  await phone.press('Изтрий всичко');
  await phone.waitForText('Остава една стъпка');
  await phone.capture('delete-account-unfinished');
  await phone.page.unroute(DELETE_ACCOUNT_URL_PATTERN);
  await phone.press('Довърши изтриването');
  await phone.waitForText('Профилът ти е изтрит');
}

async function captureAbout(phone: ScenarioPhone): Promise<void> {
  await phone.press('Пропусни');
  await phone.capture('sign-in-terms-link');
  await phone.press(/С влизането приемаш/, 'link');
  await phone.capture('sign-in-terms');
  await phone.press('Затвори');
  await phone.press('Продължи без профил');
  await phone.openTab('Профил');
  await phone.capture('profile-guest-about');
  await phone.press('За Хапка');
  await phone.capture('about');
  await phone.page.getByText('Докога ги пазим').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await phone.capture('about-privacy');
  await phone.page.getByText('Sofia Sans').scrollIntoViewIfNeeded();
  await phone.capture('about-credits');
}
