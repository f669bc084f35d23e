import { hash } from 'node:crypto';
import * as fc from 'fast-check';
import { givenPhone, LARGE } from '../../../runtime/__tests__/testPhone';

const FAULTS = [
  null,
  null,
  'offline',
  'lostReply',
  'loginPage',
  'strangersJson',
  'cut',
  403,
  408,
  429,
  500,
];

const event = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('add'),
      sizeBytes: fc.constantFrom(2000, 2000, 90_000, LARGE),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('faults'),
      faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 2 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('dieSoon'), writes: fc.nat(6) }),
  },
  { weight: 2, arbitrary: fc.constant({ type: 'restart' }) },
  { weight: 2, arbitrary: fc.constant({ type: 'letItRun' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'offlineSpell' }) },
);

/** Gives the photos that the app said were queued. */
async function liveThrough(phone, events) {
  const queued = [];
  const happenings = {
    // An add that dies on the way never told the member that it was queued.
    add: ({ sizeBytes }) =>
      phone.addPhoto({ sizeBytes }).then(
        photo => queued.push(photo),
        () => {},
      ),
    faults({ faults }) {
      const coming = [...faults];
      phone.link.fault = request => request.url !== '/sync' && coming.shift();
    },
    offlineSpell: () => Object.assign(phone.link, { fault: () => 'offline' }),
    dieSoon: ({ writes }) => phone.dieAfterWrites(writes),
    restart: () => phone.restart(),
    letItRun: () => phone.runtime.workInBackground(),
  };

  for (const { type, ...details } of events) await happenings[type](details);
  await phone.restart();
  await phone.reconnect();

  return queued;
}

async function fateOf({ id, bytes }, phone, onServer) {
  const { state } = phone.queue.get(id);
  const copies = onServer.filter(file => file.sha256 === hash('sha256', bytes));

  if (state === 'done' && copies.length === 1) return 'arrived once';
  if (
    state === 'failed' &&
    copies.length <= 1 &&
    bytes.equals(await phone.bytesOf(id))
  )
    return 'failed, and kept';
  return `${state}, with ${copies.length} on the server`;
}

test('through kills, lost replies, errors and offline spells, no file is lost or doubled', async () => {
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.array(event, { minLength: 8, maxLength: 20 }),
      async events => {
        const phone = await givenPhone();
        const queued = await liveThrough(phone, events);
        const onServer = await phone.filesOnServer();
        const fates = await Promise.all(
          queued.map(photo => fateOf(photo, phone, onServer)),
        );
        phone.kill();

        fates.forEach(fate => seen.add(fate));
        expect(['arrived once', 'failed, and kept']).toEqual(
          expect.arrayContaining(fates),
        );
      },
    ),
    { seed: 20270107, numRuns: 40 },
  );

  expect([...seen].sort()).toEqual(['arrived once', 'failed, and kept']);
}, 240_000);
