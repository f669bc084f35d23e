import { signInSchema } from '@zonebook/domain/auth';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import appIcon from '../../../../assets/icon.png';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import EmailField from '../../../components/fields/EmailField';
import PasswordField from '../../../components/fields/PasswordField';
import LinkButton from '../../../components/LinkButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useSignInMutation } from '../api/authApi';
import useEntryForm from '../hooks/useEntryForm';

export default function SignInScreen({ navigation }) {
  const endedBecause = useSelector(state => state.session.endedBecause);
  const [signIn] = useSignInMutation();
  const form = useEntryForm(signInSchema, signIn, { email: '', password: '' });

  const goTo = screen => () =>
    navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <Screen banner={null}>
        <Image source={appIcon} alt="" style={styles.mark} />
        <Column gap={6} style={styles.welcome}>
          <Text role="heading" variant="title">
            Sign in to Zonebook
          </Text>
          <Text color="muted">
            Your schedule, technical files and reports, with or without a
            signal.
          </Text>
        </Column>

        <Banner tone="warning" message={endedBecause} />
        <EmailField form={form} autoComplete="email" next="password" />
        <PasswordField form={form} last />
        <LinkButton
          title="Forgot password?"
          style={styles.forgot}
          onPress={goTo('ForgotPassword')}
        />

        <Banner message={form.failure} />
        <Button
          title="Sign in"
          busy={form.isSubmitting}
          onPress={form.submit}
        />
        <Button
          title="I have an invite"
          look="quiet"
          onPress={goTo('AcceptInvite')}
        />

        <Row gap={6} justify="center" wrap style={styles.register}>
          <Text color="muted">New to Zonebook?</Text>
          <LinkButton
            title="Register your company"
            onPress={goTo('Register')}
          />
        </Row>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: 8 },
  mark: { width: 64, height: 64, marginTop: 44, borderRadius: 16 },
  welcome: { marginVertical: 10 },
  forgot: { alignSelf: 'flex-end' },
  register: { marginTop: 'auto', paddingVertical: 16 },
});
