import { MAX_COUNT } from '@zonebook/domain/limits';
import { countOf } from '@zonebook/domain/words';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import { keepPick } from '../../uploads/queue/picks';
import { selectQueueItems } from '../../uploads/queueSlice';

/** The params of the Add screen that a pick was made on. */
export const destinationOf = ({
  payload: { systemId, kind, replacesId },
  place,
  interventionId,
}) => ({
  systemId,
  kind,
  replacesId,
  place,
  interventionId,
});

const isPickFor = destination => item =>
  item.state === 'picked' &&
  ['systemId', 'replacesId', 'interventionId'].every(
    field => destinationOf(item)[field] === destination[field],
  );

/** The files picked for a destination, at most `limit`, and the `problems` of the last pick. */
export default function usePicks(
  destination,
  limit = MAX_COUNT.filesAddedAtOnce,
) {
  const device = useDevice();
  const { queue } = useWorkspace();
  const picks = useSelector(selectQueueItems).filter(isPickFor(destination));
  const [problems, setProblems] = useState([]);
  const [isPicking, setIsPicking] = useState(false);

  const note = problem => setProblems(earlier => [...earlier, problem]);

  async function keepAll(picked, choice, room) {
    for (const file of picked.slice(0, room))
      await keepPick({ queue, device }, file, {
        ...destination,
        ...choice,
      }).catch(note);

    if (picked.length > room)
      note({
        message: `The limit here is ${countOf(limit, 'file')}, so ${picked.length - room} of these stayed out.`,
      });
  }

  async function pickFrom(source, choice) {
    const room = limit - picks.length;
    setProblems([]);
    if (room <= 0)
      return note({
        message: `The limit here is ${countOf(limit, 'file')}. Remove one to pick another.`,
      });

    setIsPicking(true);
    await device.pickers[source]({
      fullSize: choice.kind !== 'photo',
      limit: room,
    }).then(picked => keepAll(picked, choice, room), note);
    setIsPicking(false);
  }

  return { picks, problems, isPicking, pickFrom };
}
