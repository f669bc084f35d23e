import { sortChecks } from '@zonebook/domain/checklists';
import { describePart } from '@zonebook/domain/reports';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import useHandOver from '../../attachments/hooks/useHandOver';
import { fileOfItem } from '../../attachments/queuedFiles';
import { discardItem } from '../../reports/steps';
import { itemTitle } from '../itemTitle';
import { isFile } from '../queue/turns';

const reportAsText = ({ place, payload }) =>
  [
    place,
    payload.workDone,
    ...sortChecks(payload.checklist).failed.map(
      check => `Failed: ${check.item}. ${check.note ?? ''}`,
    ),
    ...payload.parts.map(describePart),
  ].join('\n');

const discardQuestion = item => ({
  title: `Discard “${itemTitle(item)}”?`,
  message:
    item.type === 'start'
      ? 'Only the time that you started is lost.'
      : 'It has not been sent, so it will be lost for good.',
  warning:
    isFile(item) &&
    item.interventionId &&
    'Its report goes without it. A signature already given still stands.',
  yes: 'Discard',
  no: 'Keep it',
  isDestructive: true,
});

/** Retry, Share and Discard, for an item that has not been sent. */
export default function useItemActions(item) {
  const { sharing } = useDevice();
  const { queue } = useWorkspace();
  const confirm = useConfirm();
  const { share: shareFile } = useHandOver();

  const retry = () => announce(queue.retry(item.id).then(queue.wake));
  const share = () =>
    isFile(item)
      ? shareFile(fileOfItem(item))
      : announce(sharing.shareText(reportAsText(item)));

  async function discard() {
    if (await confirm(discardQuestion(item)))
      await announce(discardItem(queue, item));
  }

  return [
    { title: 'Retry', icon: 'refresh', onPress: retry },
    item.type !== 'start' && {
      title: 'Share',
      icon: 'share-outline',
      onPress: share,
    },
    {
      title: 'Discard',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: discard,
    },
  ].filter(Boolean);
}
