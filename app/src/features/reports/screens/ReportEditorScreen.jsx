import { MAX_LENGTH, MINUTES_SPENT } from '@zonebook/domain/limits';
import { finishedReportSchema } from '@zonebook/domain/reports';
import { useRef, useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import DurationPicker from '../../../components/fields/DurationPicker';
import KeptInput from '../../../components/fields/KeptInput';
import Labelled from '../../../components/fields/Labelled';
import HeaderContent from '../../../components/HeaderContent';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import Screen from '../../../components/Screen';
import Tag from '../../../components/Tag';
import { showFailure } from '../../../components/toasts';
import { placeOf } from '../../attachments/queuedFiles';
import useClock from '../../auth/hooks/useClock';
import ChecklistEditor from '../components/ChecklistEditor';
import JobChangeBanner from '../components/JobChangeBanner';
import PartsEditor from '../components/PartsEditor';
import PhotosEditor from '../components/PhotosEditor';
import useDraft from '../hooks/useDraft';
import { proposedMinutes } from '../steps';

const USUAL_MINUTES = [60, 120, 240];

export default function ReportEditorScreen({ navigation, route }) {
  const { job, step, draft, photos, edit } = useDraft(route.params.id);
  const clock = useClock();
  const workDoneInput = useRef(null);
  const [workDoneError, setWorkDoneError] = useState(null);
  if (!job) return null;

  const minutesSpent = draft.minutesSpent ?? proposedMinutes(job, clock.now);

  function keepWorkDone(workDone) {
    setWorkDoneError(null);
    edit(() => ({ workDone }));
  }

  async function review() {
    try {
      await finishedReportSchema.validate({ ...draft, minutesSpent });
    } catch (error) {
      if (error.path !== 'workDone') return showFailure(error);

      setWorkDoneError(error.message);
      return workDoneInput.current.focus();
    }

    // The customer signs for the time and the photos on show. One left on another phone is not.
    const isSettled =
      draft.minutesSpent !== null && photos.length === draft.photoIds.length;
    if (
      isSettled ||
      (await edit(() => ({
        minutesSpent,
        photoIds: photos.map(photo => photo.id),
      })))
    ) {
      navigation.navigate('Review', { id: job.id });
    }
  }

  return (
    <Screen
      footer={
        <>
          <JobChangeBanner job={job} />
          <Button
            title="Review and sign"
            icon="create-outline"
            onPress={review}
          />
        </>
      }
    >
      <HeaderContent>
        {draft.editedAt && <Tag tone="success" label="Saved" />}
      </HeaderContent>
      <Hint>{placeOf(job.site, job.system)}</Hint>
      <Banner
        tone="info"
        icon="information-circle"
        message={
          step?.filePath &&
          'The customer has signed. Any change needs a new signature.'
        }
      />

      <Heading title="Work done" note="The customer reads this" />
      <Labelled error={workDoneError}>
        <KeptInput
          ref={workDoneInput}
          label="Work done"
          placeholder="What you found, and what you did"
          initialValue={draft.workDone}
          maxLength={MAX_LENGTH.workDone}
          hasError={Boolean(workDoneError)}
          onKeep={keepWorkDone}
          multiline
        />
      </Labelled>

      <ChecklistEditor checklist={draft.checklist} edit={edit} />
      <PartsEditor parts={draft.parts} edit={edit} />
      <PhotosEditor job={job} photos={photos} edit={edit} />

      <Heading
        title="Time spent"
        note={job.startedAt && `Started: ${clock.moment(job.startedAt)}`}
      />
      <DurationPicker
        value={minutesSpent}
        {...MINUTES_SPENT}
        step={5}
        usual={USUAL_MINUTES}
        onChange={minutes => edit(() => ({ minutesSpent: minutes }))}
      />
    </Screen>
  );
}
