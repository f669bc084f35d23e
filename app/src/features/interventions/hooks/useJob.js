import { useSelector } from 'react-redux';
import { isWithheld } from '../../../components/Pending';
import { selectQueueItems } from '../../uploads/queueSlice';
import { useInterventionQuery } from '../api/interventionsApi';
import { selectMyJobs, withOwnSteps } from '../myJobs';

/**
 * An intervention's query, with the steps taken on this phone already counted. A job that is
 * reassigned while it is open stays in hand, as `isTakenAway`, so its report can still be signed.
 */
export default function useJob(id) {
  const query = useInterventionQuery(id, { skip: !id });
  const synced = useSelector(selectMyJobs).find(job => job.id === id);
  const items = useSelector(selectQueueItems);

  const fetched = query.currentData && {
    ...withOwnSteps(query.currentData, items, query.fulfilledTimeStamp),
    isTakenAway: isWithheld(query),
  };
  return { ...query, currentData: synced ?? fetched };
}
