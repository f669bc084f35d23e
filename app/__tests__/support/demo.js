import { DEMO_PASSWORD, PEOPLE } from '../../../dev/demo/people';
import { logIn, read } from './server';

/** The demo company's members, and the records that its screens open on. */
export async function readDemo() {
  const [admin, technician, office] = await Promise.all(
    [PEOPLE.nora, PEOPLE.amira, PEOPLE.owen].map(person =>
      logIn(person.email, DEMO_PASSWORD),
    ),
  );
  const itemsAt = async path => (await read(admin, path)).items;

  const { interventions } = await read(technician, '/sync');
  const job = interventions.find(
    ({ status, site }) =>
      status === 'in_progress' && site.label === 'Harbour Road Pharmacy',
  );
  const files = await itemsAt(`/systems/${job.systemId}/attachments`);
  const history = await itemsAt(`/systems/${job.systemId}/history`);

  return {
    members: { admin, technician, office },
    job,
    site: await read(admin, `/sites/${job.siteId}`),
    system: await read(admin, `/systems/${job.systemId}`),
    plan: files.find(file => file.kind === 'plan'),
    report: history.find(entry => entry.kind === 'visit').report,
    run: history.find(entry =>
      entry.edits?.some(edit => edit.subject === 'zone'),
    ),
  };
}
