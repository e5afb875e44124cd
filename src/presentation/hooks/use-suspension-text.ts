import { useUiAdapters, useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useStore } from 'zustand';

/** Why the user cannot publish or report, and where to appeal. `null` unless the user is suspended. */
export function useSuspensionText(): string | null {
  const { contactEmail } = useUiAdapters();
  const isSuspended = useStore(useUserScope().profile, (state) => state.profile?.isSuspended ?? false);
  const texts = messages.moderation;
  return isSuspended ? `${texts.suspension.description} ${texts.formatAppeal(contactEmail)}` : null;
}
