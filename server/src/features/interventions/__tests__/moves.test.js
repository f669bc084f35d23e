import {
  givenCompletedIntervention,
  givenIntervention,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { addMinutes } from 'date-fns/addMinutes';

const inMinutes = minutes => addMinutes(server.clock.now(), minutes);

describe('Start', () => {
  test.each([
    [59, 200],
    [61, 409],
  ])('%d minutes early gets a %d', async (minutes, status) => {
    const { technician, intervention } = await givenIntervention({
      intervention: { start: inMinutes(minutes) },
    });

    const response = await technician.post(
      `/interventions/${intervention.id}/start`,
    );

    expect(response.status).toBe(status);
  });

  test('made offline is judged by when it was tapped', async () => {
    const { technician, intervention } = await givenIntervention();

    const response = await technician.post(
      `/interventions/${intervention.id}/start`,
      { startedAt: inMinutes(-90) },
    );

    expect(response.body.error.code).toBe('too_early');
  });

  test('cannot be brought forward by a fast clock', async () => {
    const { technician, intervention } = await givenIntervention({
      intervention: { start: inMinutes(600) },
    });

    const response = await technician.post(
      `/interventions/${intervention.id}/start`,
      { startedAt: inMinutes(600) },
    );

    expect(response.body.error.code).toBe('too_early');
  });

  test('made offline is not refused because the job was moved meanwhile', async () => {
    const { manager, technician, intervention } = await givenIntervention();
    const startedAt = inMinutes(-5);
    await manager.patch(`/interventions/${intervention.id}`, {
      start: inMinutes(3000),
    });

    const response = await technician.post(
      `/interventions/${intervention.id}/start`,
      { startedAt },
    );

    expect(response.body).toMatchObject({
      status: 'in_progress',
      startedAt: startedAt.toISOString(),
    });
  });

  test('sent again does not undo a move made since', async () => {
    const { manager, technician, intervention } = await givenIntervention();
    const startedAt = inMinutes(-5);
    await technician.post(`/interventions/${intervention.id}/start`, {
      startedAt,
    });
    await manager.patch(`/interventions/${intervention.id}`, {
      start: inMinutes(3000),
    });

    const response = await technician.post(
      `/interventions/${intervention.id}/start`,
      { startedAt },
    );

    expect(response.body.status).toBe('notified');
  });

  test('is refused on a cancelled job', async () => {
    const { technician, intervention } = await givenIntervention({
      intervention: { status: 'cancelled' },
    });

    const response = await technician.post(
      `/interventions/${intervention.id}/start`,
    );

    expect(response.body.error.code).toBe('wrong_status');
  });
});

describe('invoicing', () => {
  const invoice = ({ office, intervention }, invoiceRef) =>
    office.post(`/interventions/${intervention.id}/invoice`, { invoiceRef });

  test('needs a reference', async () => {
    const response = await invoice(await givenCompletedIntervention(), '  ');

    expect(response.body.error.fields).toEqual({
      invoiceRef: 'Enter the invoice reference.',
    });
  });

  test('needs a completed job', async () => {
    const response = await invoice(await givenIntervention(), 'INV-1');

    expect(response.body.error.code).toBe('wrong_status');
  });

  test('keeps the reference from the technician', async () => {
    const world = await givenCompletedIntervention();
    await invoice(world, 'INV-1');

    const { body } = await world.technician.get(
      `/interventions/${world.intervention.id}`,
    );

    expect(body).toMatchObject({ status: 'invoiced', invoiceRef: null });
  });

  test.each([
    ['manager', 'patch', '', { notes: 'Later' }],
    ['manager', 'post', '/cancel', {}],
    ['technician', 'post', '/start', {}],
    ['technician', 'put', '/report', { workDone: 'Later' }],
    ['office', 'post', '/invoice', { invoiceRef: 'INV-2' }],
  ])('leaves a %s no way to %s %s', async (role, method, path, body) => {
    const world = await givenCompletedIntervention();
    await invoice(world, 'INV-1');

    const response = await world[role][method](
      `/interventions/${world.intervention.id}${path}`,
      body,
    );

    expect(response.status).toBe(409);
  });
});
