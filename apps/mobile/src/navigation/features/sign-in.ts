import { ResetPasswordScreen } from '../../screens/Settings/ResetPasswordScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../../screens/SignIn/SignUpScreen';
import type { SignedOutParams } from '../params/sign-in';
import type { ScreenTable } from '../screen-table';

export const signedOutScreens: ScreenTable<SignedOutParams> = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SignUp: { component: SignUpScreen, path: 'sign-up' },
  ResetPassword: { component: ResetPasswordScreen, path: 'reset-password' },
};
