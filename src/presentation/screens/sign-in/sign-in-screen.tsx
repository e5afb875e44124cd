import type { StackScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';
import { SignInFlow } from './sign-in-flow';

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactNode {
  return <SignInFlow reason={route.params.reason} onFinish={() => navigation.goBack()} />;
}
