import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { MAX_LENGTH } from '@zonebook/domain/limits';
import { NO_SIGNATURE, signedReportSchema } from '@zonebook/domain/reports';
import { formatDay } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Input from '../../../components/fields/Input';
import Labelled from '../../../components/fields/Labelled';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { announce } from '../../../components/toasts';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import { useTheme } from '../../../theme/useTheme';
import useClock from '../../auth/hooks/useClock';
import ReportSummary from '../components/ReportSummary';
import SignaturePicture from '../components/SignaturePicture';
import SubmitButton from '../components/SubmitButton';
import useDraft from '../hooks/useDraft';
import { submitDraft } from '../steps';

function SignHere({ onPress }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    borderStyle: 'dashed',
  };

  return (
    <Card
      onPress={onPress}
      style={[surface, { alignItems: 'center', gap: 4, paddingVertical: 28 }]}
    >
      <Icon name="create-outline" size={26} color="accent" />
      <Text variant="strong" color="accent">
        Tap to sign
      </Text>
    </Card>
  );
}

function whatSubmittingDoes(job) {
  if (job.isTakenAway || job.status === 'cancelled')
    return 'Submitting locks the report and sends it to your manager.';

  return job.customer.notifyBy === 'none'
    ? 'Submitting locks the report.'
    : 'Submitting locks the report and sends it to the customer.';
}

export default function ReviewScreen({ navigation, route }) {
  const device = useDevice();
  const { queue } = useWorkspace();
  const { today } = useClock();
  const { job, step, draft, photos, edit } = useDraft(route.params.id);
  const nameInput = useRef(null);
  const [signerName, setSignerName] = useState(draft?.signerName);
  const [errors, setErrors] = useState({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  if (!job) return null;

  const signaturePath = step?.filePath;

  function keepName(typed) {
    setErrors({});
    setSignerName(typed);
    edit(() => ({ signerName: typed }));
  }

  async function sign() {
    try {
      await signedReportSchema.validateAt('signerName', { signerName });
    } catch (error) {
      setErrors({ name: error.message });
      return nameInput.current.focus();
    }

    setErrors({});
    Keyboard.dismiss();
    navigation.navigate('Signature', { id: job.id });
  }

  async function submit() {
    if (!signaturePath) return setErrors({ signature: NO_SIGNATURE });

    setIsSubmitting(true);
    if (await announce(submitDraft({ queue, device }, job), 'Report signed'))
      navigation.popToTop();
    else setIsSubmitting(false);
  }

  const footer = (
    <>
      <Banner
        message={errors.signature}
        action={{ title: 'Sign', onPress: sign }}
      />
      <SubmitButton busy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ReportSummary
        heading={{
          icon: 'business-outline',
          title: job.site.label,
          detail: joinFacts(
            INTERVENTION_TYPE_LABELS[job.type],
            formatDay(today, 'd MMMM yyyy'),
          ),
        }}
        report={draft}
        photos={photos}
      />
      <Labelled label="Signed by" error={errors.name}>
        <Input
          ref={nameInput}
          label="Signed by"
          icon="person-outline"
          placeholder="Name of the person who signs"
          value={signerName}
          maxLength={MAX_LENGTH.name}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          hasError={Boolean(errors.name)}
          onChangeText={keepName}
        />
      </Labelled>

      <Heading
        title="Signature"
        action={signaturePath && { title: 'Sign again', onPress: sign }}
      />
      {signaturePath ? (
        <SignaturePicture
          uri={device.files.uriOf(signaturePath)}
          height={120}
        />
      ) : (
        <SignHere onPress={sign} />
      )}
      <Hint>{whatSubmittingDoes(job)}</Hint>
    </Screen>
  );
}
