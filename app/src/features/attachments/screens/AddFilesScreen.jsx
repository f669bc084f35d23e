import { usePreventRemove } from '@react-navigation/native';
import {
  ATTACHMENT_KINDS,
  KIND_LABELS,
  refusalOf,
} from '@zonebook/domain/attachments';
import { MAX_COUNT } from '@zonebook/domain/limits';
import { isManager } from '@zonebook/domain/roles';
import { countOf } from '@zonebook/domain/words';
import { useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Labelled from '../../../components/fields/Labelled';
import HeaderContent from '../../../components/HeaderContent';
import Hint from '../../../components/Hint';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import { useMember } from '../../auth/hooks/useSession';
import useDraft from '../../reports/hooks/useDraft';
import { describePick, sendPick } from '../../uploads/queue/picks';
import PickArea from '../components/PickArea';
import PickCard from '../components/PickCard';
import usePicks from '../hooks/usePicks';

const LEAVE = {
  title: 'Discard these files?',
  message:
    'They have not been added. A photo taken here is not kept anywhere else.',
  yes: 'Discard',
  no: 'Keep them',
  isDestructive: true,
};

function wordingFor({ replacesId, interventionId }, noun, count) {
  if (replacesId)
    return { title: 'New version', action: 'Save as the new version' };

  return {
    title: interventionId ? 'Add to report' : 'Add to file',
    action: count > 0 ? `Add ${countOf(count, noun)}` : `Pick ${noun}s to add`,
  };
}

export default function AddFilesScreen({
  navigation,
  route: { params: destination },
}) {
  const { links } = useDevice();
  const { queue } = useWorkspace();
  const confirm = useConfirm();
  const canChooseKind = isManager(useMember()) && !destination.replacesId;
  const [kind, setKind] = useState(destination.kind ?? 'photo');
  const [isAdding, setIsAdding] = useState(false);

  const { draft, edit } = useDraft(destination.interventionId);
  const roomInReport = draft && MAX_COUNT.reportPhotos - draft.photoIds.length;
  const { picks, problems, isPicking, pickFrom } = usePicks(
    destination,
    destination.replacesId ? 1 : roomInReport,
  );

  const misfit = picks
    .map(pick => refusalOf({ ...pick.payload, kind }))
    .find(Boolean);
  const noun = kind === 'photo' && !misfit ? 'photo' : 'file';
  const { title, action } = wordingFor(destination, noun, picks.length);

  usePreventRemove(picks.length > 0 && !isAdding, async ({ data }) => {
    if (!(await confirm(LEAVE))) return;

    for (const pick of picks) await queue.discard(pick.id);
    navigation.dispatch(data.action);
  });

  function chooseKind(chosen) {
    setKind(chosen);
    announce(
      Promise.all(
        picks.map(pick => describePick(queue, pick.id, { kind: chosen })),
      ),
    );
  }

  /** The report comes first: after a kill in between, the picks bring this screen back. */
  async function queuePicks() {
    const ids = picks.map(pick => pick.id);
    const withPicks = ({ photoIds }) => ({
      photoIds: [...new Set([...photoIds, ...ids])],
    });
    if (draft && !(await edit(withPicks))) return false;

    return announce(Promise.all(ids.map(id => sendPick(queue, id))));
  }

  async function add() {
    setIsAdding(true);
    if (await queuePicks()) navigation.goBack();
    else setIsAdding(false);
  }

  return (
    <Screen
      footer={
        <>
          <Banner
            tone="warning"
            message={
              misfit &&
              `${misfit.message} Choose what you are adding, at the top.`
            }
          />
          <Button
            title={action}
            busy={isAdding}
            disabled={picks.length === 0 || isPicking || Boolean(misfit)}
            onPress={add}
          />
        </>
      }
    >
      <HeaderContent title={title} />
      <Hint>{destination.place}</Hint>
      {canChooseKind && (
        <Labelled label="What are you adding?">
          <Row role="radiogroup" wrap>
            {ATTACHMENT_KINDS.map(option => (
              <Chip
                key={option}
                title={KIND_LABELS[option].one}
                selected={option === kind}
                onPress={() => chooseKind(option)}
              />
            ))}
          </Row>
        </Labelled>
      )}
      <PickArea
        photosOnly={!canChooseKind && kind === 'photo'}
        isPicking={isPicking}
        onPick={source => pickFrom(source, { kind, isKindOpen: canChooseKind })}
      />
      {problems.map((problem, index) => (
        <Banner
          key={index}
          message={problem.message}
          action={
            problem.needsSettings && {
              title: 'Settings',
              onPress: links.openSettings,
            }
          }
        />
      ))}
      {picks.map(pick => (
        <PickCard key={pick.id} pick={pick} />
      ))}
    </Screen>
  );
}
