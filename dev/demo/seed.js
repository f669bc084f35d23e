import { hash } from '@node-rs/argon2';
import { dayOf, instantAt, shiftDay } from '@zonebook/domain/time';
import { companies } from '@zonebook/server/db/schema/companies';
import {
  addMinutes,
  differenceInMinutes,
  roundToNearestMinutes,
  subDays,
  subMinutes,
} from 'date-fns';
import { bodyOf } from '../testing/client.js';
import { givenMember } from '../testing/given.js';
import { server } from '../testing/testServer.js';
import { drawLogo, SCENES } from './drawings.js';
import { DEMO_PASSWORD, PEOPLE } from './people.js';
import { WORK } from './sites.js';
import { addTechnicalFiles, reviseFile } from './technicalFiles.js';
import { liveVisit } from './visits.js';

const COMPANY = {
  name: 'Northgate Security',
  timeZone: 'Europe/London',
  reportFooter:
    'Northgate Security Ltd · 12 Foundry Lane, Bristol · 0117 496 0123',
};

const [MAINTENANCE, , REPAIR] = WORK;

const at = (daysFromToday, hours) =>
  instantAt(
    shiftDay(dayOf(new Date(), COMPANY.timeZone), daysFromToday),
    hours * 60,
    COMPANY.timeZone,
  );

async function addStaff() {
  const [company] = await server.db
    .insert(companies)
    .values(COMPANY)
    .returning();
  const passwordHash = await hash(DEMO_PASSWORD);
  const staff = {};

  for (const [name, { role, ...details }] of Object.entries(PEOPLE)) {
    staff[name] = await givenMember(company, role, {
      ...details,
      passwordHash,
    });
  }
  await bodyOf(
    staff.nora
      .request('put', '/company/logo')
      .attach('file', await drawLogo(), 'logo.png'),
  );
  return staff;
}

async function addThePharmacysPast({ priya: manager, amira, tom }, place) {
  const repair = await liveVisit({
    manager,
    technician: tom,
    place,
    work: REPAIR,
    start: at(-330, 14),
    durationMin: 45,
  });

  server.clock.set(at(-200, 16));
  await reviseFile(manager, place);

  const photos = Object.keys(SCENES);
  return [
    repair,
    await liveVisit({
      manager,
      technician: amira,
      place,
      work: MAINTENANCE,
      start: at(-182, 9),
      durationMin: 75,
      photos,
    }),
  ];
}

/** Whatever the hour, Amira is on a job, with another to follow. */
async function addTheWeek(
  { priya: manager, amira, tom, luc },
  [pharmacy, ...places],
) {
  const underWay = roundToNearestMinutes(subMinutes(new Date(), 40), {
    nearestTo: 15,
  });
  const visits = [
    {
      technician: amira,
      place: pharmacy,
      work: MAINTENANCE,
      start: underWay,
      durationMin: 60,
    },
    {
      technician: amira,
      place: places[2],
      work: REPAIR,
      start: addMinutes(underWay, 90),
      durationMin: 60,
    },
  ];

  for (let day = -2; day <= 4; day++) {
    for (const [index, technician] of [amira, tom, luc].entries()) {
      for (const start of [
        at(day, 8.5 + index * 0.75),
        at(day, 13 + index * 0.5),
      ]) {
        if (
          technician === amira &&
          Math.abs(differenceInMinutes(start, underWay)) < 180
        )
          continue;

        const turn = visits.length;
        const work = WORK[(turn + day + 2) % WORK.length];
        visits.push({
          technician,
          start,
          work,
          place: places[turn % places.length],
          durationMin: [90, 120, 60, 75][turn % 4],
        });
      }
    }
  }

  const interventions = [];
  for (const visit of visits)
    interventions.push(await liveVisit({ manager, ...visit }));
  return interventions;
}

async function putTechniciansOnTheMap({ amira, tom, luc }) {
  for (const technician of [amira, tom])
    await bodyOf(
      technician.patch('/me/tracking', { onDuty: true, locationSharing: true }),
    );

  await bodyOf(luc.patch('/me/tracking', { onDuty: true }));
  await bodyOf(
    amira.put('/me/position', { lat: 51.4592, lng: -2.6004, accuracyM: 15 }),
  );
  await bodyOf(
    tom.put('/me/position', {
      lat: 51.4521,
      lng: -2.5926,
      accuracyM: 30,
      at: subMinutes(new Date(), 48),
    }),
  );
}

/** Fills an empty database with Northgate Security, through the API, as its staff would have. */
export async function seedOnce() {
  if (await server.db.$count(companies)) return;

  const staff = await addStaff();
  server.clock.set(at(-400, 10));
  const places = await addTechnicalFiles(staff.priya);
  const visits = [
    ...(await addThePharmacysPast(staff, places[0])),
    ...(await addTheWeek(staff, places)),
  ];

  server.clock.reset();
  const billed = visits.filter(
    visit => new Date(visit.start) < subDays(at(0, 0), 1),
  );
  for (const [index, { id }] of billed.entries()) {
    await bodyOf(
      staff.owen.post(`/interventions/${id}/invoice`, {
        invoiceRef: `INV-${2041 + index}`,
      }),
    );
  }
  await putTechniciansOnTheMap(staff);
}
