import { endOf } from '@zonebook/domain/time';
import { isEqual } from 'date-fns/isEqual';
import { noticePromise } from './noticePromise';

/** What saving a `slot` will do, in words. `job` is the intervention as it stands, if there is one. */
export function describeMove({ job, slot, customer, now }) {
  const isNewTime = !job || !isEqual(slot.start, job.start);
  if (!isNewTime && slot.technicianId === job.technicianId) return '';

  const sentences = [
    isNewTime && endOf(slot) < now && 'That time has already passed.',
    isNewTime
      ? noticePromise(customer)
      : 'The time is the same, so the customer gets no notice.',
    job?.status === 'in_progress' &&
      'It has been started, and goes back to planned.',
  ];

  return sentences.filter(Boolean).join(' ');
}
