import { readPdf } from '@zonebook/dev/testing/files';
import { givenCompletedIntervention } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { drawPdf } from '../../features/delivery/deliverReport.js';

async function printed(workDone) {
  const { report } = await givenCompletedIntervention({ report: { workDone } });

  return (await readPdf(Buffer.from(await drawPdf(server.services, report))))
    .text;
}

test.each(['Q', '! '])(
  '20,000 characters of "%s", with no place to break, all print',
  async unit => {
    const count = 20_000 / unit.length;

    const text = await printed(unit.repeat(count));

    expect(text.split(unit.trim())).toHaveLength(count + 1);
  },
);

test('emoji ticks and crosses keep their meaning, and other emoji leave no box', async () => {
  expect(await printed('Zone 1 ✅ Zone 2 ❌ done👍🏽.')).toContain(
    'Zone 1 ✓ Zone 2 ✗ done.',
  );
});
