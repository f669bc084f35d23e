import { statusAllows } from '@zonebook/domain/statuses';
import Banner from '../../../components/Banner';
import useClock from '../../auth/hooks/useClock';

const GOES_TO_MANAGER =
  'A signed report goes to your manager, not the customer.';

function describeChange(job, clock) {
  if (job.isTakenAway) return `This job is no longer yours. ${GOES_TO_MANAGER}`;
  if (job.status === 'cancelled')
    return `This job was cancelled. ${GOES_TO_MANAGER}`;
  if (statusAllows(job.status, 'start'))
    return `This job was moved: ${clock.moment(job.start)}. Your draft is kept until then, or can be signed now.`;

  return null;
}

/** Says what a manager did to the job while its report was being written. */
export default function JobChangeBanner({ job }) {
  const clock = useClock();

  return <Banner tone="warning" message={describeChange(job, clock)} />;
}
