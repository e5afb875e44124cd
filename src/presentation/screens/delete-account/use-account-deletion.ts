import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';

/** Returns the function that deletes the account and signs out. It outlives the screen, which the deletion replaces. */
export function useAccountDeletion(): () => void {
  const { auth } = useAppScope();
  const userScope = useUserScope();
  const { showToast } = useToast();

  async function deleteAccount(): Promise<void> {
    const result = await userScope.accountDeletion.deleteAccount();
    if (!result.ok) return;
    if (auth.getState().userScope === userScope) auth.signOut();
    showToast(messages.account.deletion.deleted);
  }

  return () => void deleteAccount();
}
