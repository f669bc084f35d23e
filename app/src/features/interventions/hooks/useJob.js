import { useSelector } from 'react-redux';
import { selectQueueItems } from '../../uploads/queueSlice';
import { useInterventionQuery } from '../api/interventionsApi';
import { selectMyJobs, withOwnSteps } from '../myJobs';

/** An intervention's query, with the steps taken on this phone already counted. */
export default function useJob(id) {
  const query = useInterventionQuery(id, { skip: !id });
  const synced = useSelector(selectMyJobs).find(job => job.id === id);
  const items = useSelector(selectQueueItems);

  const fetched =
    query.currentData &&
    withOwnSteps(query.currentData, items, query.fulfilledTimeStamp);
  return { ...query, currentData: synced ?? fetched };
}
