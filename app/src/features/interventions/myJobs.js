import { createSelector } from '@reduxjs/toolkit';
import { isOpen, statusAllows } from '@zonebook/domain/statuses';
import { selectQueueItems } from '../uploads/queueSlice';

export const stepId = (type, interventionId) => `${type}-${interventionId}`;

/** A job as its technician knows it: the server's, plus the steps that the last sync predates. */
export function withOwnSteps(job, items, syncedAt) {
  const isNews = item => item.state !== 'done' || item.sentAt >= syncedAt;
  const stepOf = type =>
    items.find(item => item.id === stepId(type, job.id) && isNews(item));
  const [start, submit] = [stepOf('start'), stepOf('submit')];

  if (submit) {
    const isCompleted = submit.state === 'done' && isOpen(job);
    return {
      ...job,
      status: isCompleted ? 'completed' : job.status,
      signedOnPhone: submit,
    };
  }
  if (start && start.state !== 'failed' && statusAllows(job.status, 'start')) {
    return {
      ...job,
      status: 'in_progress',
      startedAt: start.payload.startedAt,
    };
  }
  return job;
}

export const selectMyJobs = createSelector(
  [
    state => state.sync.snapshot,
    selectQueueItems,
    state => state.sync.syncedAt,
  ],
  (snapshot, items, syncedAt) =>
    snapshot?.interventions.map(job => withOwnSteps(job, items, syncedAt)) ??
    [],
);

export const selectStrandedDrafts = createSelector(
  [state => state.sync.snapshot, selectQueueItems],
  (snapshot, items) => {
    const isStranded = ({ interventionId }) =>
      !snapshot.interventions.some(job => job.id === interventionId) &&
      !items.some(item => item.id === stepId('submit', interventionId));

    return snapshot
      ? items.filter(item => item.type === 'draft' && isStranded(item))
      : [];
  },
);
