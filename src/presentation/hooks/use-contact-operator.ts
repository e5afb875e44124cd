import { useUiAdapters } from '@presentation/context/app-context';
import { useToast } from './use-toast';

/** Returns the function that starts an e-mail to the operator's contact address. */
export function useContactOperator(): () => void {
  const { composeEmail, contactEmail } = useUiAdapters();
  const { showToastOnFailure } = useToast();
  return () => void composeEmail(contactEmail).then(showToastOnFailure);
}
