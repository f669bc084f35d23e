import { isOpen } from '@zonebook/domain/statuses';
import { formatInstant } from '@zonebook/domain/time';

function titleFor(before, after) {
  const wasOpen = Boolean(before) && isOpen(before);

  // A job signed days ago, with no signal since, leaves the snapshot as its report arrives.
  if (!after)
    return wasOpen && !before.signedOnPhone && 'Job taken off your schedule';
  if (after.status === 'cancelled') return wasOpen && 'Job cancelled';
  if (!isOpen(after)) return false;
  if (!before) return 'New job';
  return before.start !== after.start && 'Job moved';
}

/** The push messages for what a snapshot changes in the jobs that the phone knew. */
export function describeJobChanges(knownJobs, snapshot) {
  const byId = jobs => new Map(jobs.map(job => [job.id, job]));
  const [before, after] = [byId(knownJobs), byId(snapshot.interventions)];

  return [...new Map([...before, ...after]).values()]
    .map(job => ({
      title: titleFor(before.get(job.id), after.get(job.id)),
      body: `${job.site.label}, ${formatInstant(job.start, snapshot.company.timeZone, "EEE d MMM 'at' HH:mm")}`,
    }))
    .filter(message => message.title);
}
