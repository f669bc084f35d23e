import AcceptInviteScreen from '../features/auth/screens/AcceptInviteScreen';
import ForgotPasswordScreen from '../features/auth/screens/ForgotPasswordScreen';
import NewPasswordScreen from '../features/auth/screens/NewPasswordScreen';
import RegisterScreen from '../features/auth/screens/RegisterScreen';
import SignInScreen from '../features/auth/screens/SignInScreen';
import ThemedStack from './ThemedStack';

const SCREENS = {
  SignIn: { component: SignInScreen, title: 'Zonebook', headerShown: false },
  Register: { component: RegisterScreen, title: 'Register your company' },
  AcceptInvite: { component: AcceptInviteScreen, title: 'Join your company' },
  ForgotPassword: {
    component: ForgotPasswordScreen,
    title: 'Forgotten password',
  },
  NewPassword: { component: NewPasswordScreen, title: 'Choose a new password' },
};

export default function VisitorNavigator() {
  return <ThemedStack screens={SCREENS} />;
}
