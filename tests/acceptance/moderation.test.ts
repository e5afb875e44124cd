import type { Post } from '@domain/posts/post';
import { waitFor } from '@testing-library/react-native';
import { createTestPost, createUniqueCity, getPostReference } from '../support/backend/test-posts';
import { createTestReport } from '../support/backend/test-reports';
import { createTestUser } from '../support/backend/test-users';
import { launchPhone } from '../support/phone/phone';
import { findModeratedPost, openModeration, openReportSheet, sendSpamReport } from '../support/steps/moderation-steps';
import { filterFeedByCity } from '../support/steps/post-steps';

const EMPTY_FEED_TITLE = 'Тук още няма публикации — нека първата е твоя';

function waitForPost(postId: string, expectedFields: Partial<Post>) {
  return waitFor(async () => expect((await getPostReference(postId).get()).data()).toMatchObject(expectedFields));
}

it('acceptance check 11: a third report moves the post from the feed to the moderation queue', async () => {
  const city = createUniqueCity();
  const post = await createTestPost(city);
  await Promise.all([createTestReport(post.id), createTestReport(post.id)]);
  await waitForPost(post.id, { reportCount: 2 });
  const reporterPhone = await launchPhone({ user: await createTestUser() });
  const moderatorPhone = await launchPhone({ user: await createTestUser({ isModerator: true }) });
  await filterFeedByCity(reporterPhone, city.city);

  await openReportSheet(reporterPhone);
  await sendSpamReport(reporterPhone);
  await reporterPhone.press('Готово');
  await reporterPhone.press('Назад');
  expect(await reporterPhone.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();

  await waitForPost(post.id, { status: 'hidden' });
  await filterFeedByCity(moderatorPhone, city.city);
  expect(await moderatorPhone.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();

  await openModeration(moderatorPhone);
  const card = await findModeratedPost(moderatorPhone, post.id);
  expect(card.getByText('Скрита автоматично')).toBeOnTheScreen();
  expect(card.getByText('3 сигнала')).toBeOnTheScreen();
});
