import { addHours } from 'date-fns/addHours';
import { object } from 'yup';
import { flag, instant, numberIn } from './fields.js';
import { LIFETIME } from './limits.js';

export const POSITION_EVERY_MINUTES = 5;
export const POSITION_STALE_MINUTES = 30;

const isRunning = (since, now) =>
  Boolean(since) && now < addHours(since, LIFETIME.dutyHours);

export const isOnDuty = (member, now) => isRunning(member.onDutySince, now);

export const isUnderWay = (job, now) =>
  job.status === 'in_progress' && isRunning(job.startedAt, now);

export const isAtWork = (member, jobs, now) =>
  isOnDuty(member, now) || jobs.some(job => isUnderWay(job, now));

/** The phone collects a position, and the server takes one, only while this holds. */
export const mayTrack = (member, jobs, now) =>
  member.locationSharing && isAtWork(member, jobs, now);

export const trackingSchema = object({
  locationSharing: flag(),
  locationDenied: flag(),
  onDuty: flag(),
});

const measure = (min, max, name) =>
  numberIn({ min, max }, `Give the ${name}.`).required(`Give the ${name}.`);

export const positionSchema = object({
  lat: measure(-90, 90, 'latitude'),
  lng: measure(-180, 180, 'longitude'),
  accuracyM: measure(0, 10_000_000, 'accuracy in metres'),
  at: instant(),
});
