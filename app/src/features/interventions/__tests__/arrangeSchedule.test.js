import { arrangeSchedule } from '../arrangeSchedule';

const job = (id, dayAndHour, status = 'notified', more = {}) => ({
  id,
  start: `2027-01-${dayAndHour}:00:00Z`,
  status,
  ...more,
});

const arrange = (...jobs) =>
  arrangeSchedule(jobs, { today: '2027-01-07', timeZone: 'UTC' });

test('the job in progress leads, even when another is due first', () => {
  expect(
    arrange(job('early', '07T08'), job('started', '07T11', 'in_progress')).lead
      .id,
  ).toBe('started');
});

test('a job that is signed gives the lead to the next', () => {
  const signed = job('signed', '07T08', 'in_progress', {
    signedOnPhone: { state: 'pending' },
  });

  expect(arrange(signed, job('next', '07T11')).lead.id).toBe('next');
});

test('unfinished jobs come first, then each day, then what is finished', () => {
  const { rows } = arrange(
    job('missed', '05T09'),
    job('done', '07T08', 'completed'),
    job('lead', '07T10'),
    job('later', '07T14'),
    job('a', '08T09'),
    job('b', '08T14'),
  );

  expect(rows.map(row => row.heading)).toEqual([
    'Unfinished',
    'Also today',
    'Tomorrow',
    undefined,
    'Finished today',
  ]);
});
