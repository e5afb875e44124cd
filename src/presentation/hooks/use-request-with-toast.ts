import type { Result } from '@core/result';
import { useRequest } from './use-request';
import { useToast } from './use-toast';

interface RequestWithToast {
  readonly isPending: boolean;
  readonly sendRequest: () => void;
}

/** For a control without an error text of its own. The outcome is a toast, also after the control has unmounted. */
export function useRequestWithToast(request: () => Promise<Result>, successText?: string): RequestWithToast {
  const { isPending, sendRequest } = useRequest();
  const { showToast, showToastOnFailure } = useToast();

  async function runRequest(): Promise<Result> {
    const result = await request();
    if (result.ok && successText !== undefined) showToast(successText);
    showToastOnFailure(result);
    return result;
  }

  return { isPending, sendRequest: () => sendRequest(runRequest) };
}
