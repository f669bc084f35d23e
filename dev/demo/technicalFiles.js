import { addAttachment } from '../testing/actions.js';
import { bodyOf } from '../testing/client.js';
import { addSystem } from '../testing/given.js';
import { drawPhoto, drawPlan, drawSheet } from './drawings.js';
import { SITES, ZONES } from './sites.js';

const TEST_STEPS = [
  'Ring the monitoring centre and put the system on test.',
  'Warn the people on site.',
  'Enter engineer mode and start the walk test.',
  'Restore the system, and check that the centre saw every signal.',
];

export const addPhoto = async (member, system, caption) =>
  addAttachment(member, system, { caption, bytes: await drawPhoto(caption) });

const addPlan = async (manager, system, title, fields) =>
  addAttachment(manager, system, {
    kind: 'plan',
    fileName: 'Ground floor.pdf',
    caption: 'Ground floor, as built',
    bytes: await drawPlan(title),
    ...fields,
  });

async function fillFile(manager, site, fields) {
  const system = await addSystem(manager, site, fields);
  const zones = [];

  for (const [number, name, detector] of ZONES[system.type]) {
    zones.push(
      await bodyOf(
        manager.post(`/systems/${system.id}/zones`, { number, name, detector }),
      ),
    );
  }
  await addAttachment(manager, system, {
    kind: 'instructions',
    fileName: `${system.model} test.pdf`,
    bytes: await drawSheet(`Testing the ${system.model}`, TEST_STEPS),
  });

  return {
    site,
    system,
    zones,
    plan: await addPlan(manager, system, site.label),
  };
}

/** Gives a `{ site, system, zones, plan, signer }` for each system. */
export async function addTechnicalFiles(manager) {
  const places = [];

  for (const { systems, signer, ...fields } of SITES) {
    const site = await bodyOf(manager.post('/sites', fields));
    for (const system of systems)
      places.push({ ...(await fillFile(manager, site, system)), signer });
  }
  return places;
}

/** Gives one file a past: a changed zone, a second version of its plan and a zone chart. */
export async function reviseFile(manager, { site, system, zones, plan }) {
  await bodyOf(
    manager.patch(`/systems/${system.id}/zones/${zones[3].id}`, {
      detector: 'Dual-technology',
    }),
  );
  await addPlan(manager, system, `${site.label}, revision B`, {
    replacesId: plan.id,
  });
  await addAttachment(manager, system, {
    kind: 'zoning',
    fileName: 'Zone chart.pdf',
    bytes: await drawSheet(
      'Zone chart',
      zones.map(zone => `${zone.number}  ${zone.name}`),
    ),
  });
}
