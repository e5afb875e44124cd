import { useAppScope } from '@presentation/context/app-context';
import type { SignInReason } from '@presentation/i18n/auth-messages';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that runs `action` for a signed-in user, and for a guest once they return signed in. */
export function useRequireSignIn(reason: SignInReason): (action: () => void) => void {
  const { auth } = useAppScope();
  const navigation = useNavigation();

  return (action) => {
    if (auth.getState().userScope) {
      action();
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (auth.getState().userScope) action();
    });
    navigation.navigate('SignIn', { reason });
  };
}
