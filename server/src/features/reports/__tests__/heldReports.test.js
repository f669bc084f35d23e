import { linksMailedTo, submit } from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import { givenIntervention, givenMember } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

const CHANGES = {
  cancelled: ({ manager, path }) => manager.post(`${path}/cancel`),
  reassigned: ({ manager, path, colleague }) =>
    manager.patch(path, { technicianId: colleague.id }),
};

/** The job changes while its technician is offline, and then their signed report arrives. */
async function givenHeldReport(change) {
  const world = await givenIntervention();
  const path = `/interventions/${world.intervention.id}`;
  const colleague = await givenMember(world.company, 'technician');
  const changed = await bodyOf(CHANGES[change]({ ...world, path, colleague }));
  const report = await bodyOf(submit(world));

  return {
    ...world,
    colleague,
    changed,
    report,
    readJob: () => bodyOf(world.manager.get(path)),
  };
}

describe.each(Object.keys(CHANGES))(
  'a report signed for a job that was %s',
  change => {
    test('leaves the status as it is', async () => {
      const { changed, readJob } = await givenHeldReport(change);

      expect((await readJob()).status).toBe(changed.status);
    });

    test('is not sent to the customer', async () => {
      const { site } = await givenHeldReport(change);

      await server.runJobs();

      expect(linksMailedTo(site.customer.email)).toEqual([]);
    });

    test('is put before the managers', async () => {
      const { manager, report } = await givenHeldReport(change);

      expect((await manager.get('/alerts')).body.heldReports).toMatchObject([
        { id: report.id },
      ]);
    });

    test('completes the job in its author’s name once accepted', async () => {
      const { manager, technician, report, readJob } =
        await givenHeldReport(change);

      await manager.post(`/reports/${report.id}/accept`);

      expect(await readJob()).toMatchObject({
        status: 'completed',
        technicianId: technician.id,
        report: { number: 1 },
      });
    });
  },
);

test('a held report cannot be accepted once another has completed the job', async () => {
  const world = await givenHeldReport('reassigned');
  await bodyOf(submit({ ...world, technician: world.colleague }));

  const response = await world.manager.post(
    `/reports/${world.report.id}/accept`,
  );

  expect(response.status).toBe(409);
});

test('a dismissed report leaves the banner and stays on its job', async () => {
  const { manager, report, readJob } = await givenHeldReport('cancelled');

  await manager.post(`/reports/${report.id}/dismiss`);

  expect((await manager.get('/alerts')).body.heldReports).toEqual([]);
  expect((await readJob()).heldReports).toHaveLength(1);
});

test('an accepted report does not take a colleague’s Start for its own', async () => {
  const { manager, colleague, intervention, report, readJob } =
    await givenHeldReport('reassigned');
  await bodyOf(colleague.post(`/interventions/${intervention.id}/start`));

  await manager.post(`/reports/${report.id}/accept`);

  expect((await readJob()).startedAt).toBeNull();
});
