import { isOpen } from '@zonebook/domain/statuses';
import { dayOf, nameDay } from '@zonebook/domain/time';

const isToDo = job =>
  isOpen(job) && !job.signedOnPhone && !job.report?.submittedAt;
const isUnsent = job =>
  Boolean(job.signedOnPhone) && job.signedOnPhone.state !== 'done';

/**
 * Orders a technician's jobs, which come sorted by start. Gives the `lead` job, and `rows`
 * of `{ id, job, heading? }` for the rest.
 */
export function arrangeSchedule(jobs, { today, timeZone }) {
  const dayOfJob = job => dayOf(job.start, timeZone);
  const dayItEnded = job =>
    dayOf(job.report?.submittedAt ?? job.start, timeZone);
  const toDo = jobs.filter(isToDo);
  const overdue = toDo.filter(job => dayOfJob(job) < today);
  const coming = toDo.filter(job => !overdue.includes(job));
  const lead = toDo.findLast(job => job.status === 'in_progress') ?? coming[0];

  const under = (title, group) =>
    group.filter(job => job !== lead).map(job => ({ job, title }));
  const dayTitle = job =>
    dayOfJob(job) === today ? 'Also today' : nameDay(dayOfJob(job), today);

  const entries = [
    ...under('Unfinished', overdue),
    ...under('Waiting to send', jobs.filter(isUnsent)),
    ...coming.flatMap(job => under(dayTitle(job), [job])),
    ...under(
      'Finished today',
      jobs.filter(
        job => !isToDo(job) && !isUnsent(job) && dayItEnded(job) === today,
      ),
    ),
  ];

  return {
    lead,
    rows: entries.map(({ job, title }, index) => ({
      id: job.id,
      job,
      heading: title === entries[index - 1]?.title ? undefined : title,
    })),
  };
}
