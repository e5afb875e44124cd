import { succeed } from '@core/result';
import { UiAdaptersContext } from '@presentation/context/app-context';
import type { UiAdapters } from '@presentation/context/ui-adapters';
import { renderHook } from '@testing-library/react-native';
import type { View } from 'react-native';
import { useStoryCardSharing } from '../use-story-card-sharing';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function startSharing(imageDishIds: string[]) {
  const captureView = jest.fn(async () => succeed('file:///card.png'));
  const adapters = { captureView, shareSheet: { shareFile: async () => succeed() } } as unknown as UiAdapters;
  const { result } = renderHook(() => useStoryCardSharing(imageDishIds), {
    wrapper: ({ children }) => <UiAdaptersContext value={adapters}>{children}</UiAdaptersContext>,
  });
  result.current.cardRef.current = {} as View;
  void result.current.shareCard();
  return { captureView, markImageSettled: result.current.markImageSettled };
}

it('captures the card only after its last image has loaded', async () => {
  const { captureView, markImageSettled } = startSharing(['banitsa', 'ramen']);

  markImageSettled('banitsa');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(captureView).not.toHaveBeenCalled();

  markImageSettled('ramen');
  await jest.advanceTimersByTimeAsync(0);
  expect(captureView).toHaveBeenCalledTimes(1);
});

it('captures the card after 3 seconds when an image never loads', async () => {
  const { captureView } = startSharing(['banitsa']);

  await jest.advanceTimersByTimeAsync(3_000);

  expect(captureView).toHaveBeenCalledTimes(1);
});
