import { isOpen } from '@zonebook/domain/statuses';
import { formatInstant } from '@zonebook/domain/time';

function titleFor(before, after) {
  const wasOpen = Boolean(before) && isOpen(before);

  if (!after) return wasOpen && 'Job taken off your schedule';
  if (after.status === 'cancelled') return wasOpen && 'Job cancelled';
  if (!isOpen(after)) return false;
  if (!before) return 'New job';
  return before.start !== after.start && 'Job moved';
}

/** The push messages for what changed between two snapshots. The first sync has none. */
export function describeJobChanges(earlier, later) {
  if (!earlier) return [];

  const byId = snapshot =>
    new Map(snapshot.interventions.map(job => [job.id, job]));
  const [before, after] = [byId(earlier), byId(later)];

  return [...new Map([...before, ...after]).values()]
    .map(job => ({
      title: titleFor(before.get(job.id), after.get(job.id)),
      body: `${job.site.label}, ${formatInstant(job.start, later.company.timeZone, "EEE d MMM 'at' HH:mm")}`,
    }))
    .filter(message => message.title);
}
