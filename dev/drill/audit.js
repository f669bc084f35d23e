import { hash } from 'node:crypto';
import { readPdf } from '../testing/files.js';

/** Counts the visits that are whole on the server at `url`: status, each photo's bytes, and the PDF. */
export async function countWholeVisits(url, manager, visits) {
  const get = path =>
    fetch(url + path, {
      headers: { Authorization: `Bearer ${manager.token}` },
    });
  const bytesOf = async key =>
    Buffer.from(await (await get(`/files/${key}`)).arrayBuffer());

  async function isWhole({ job, photos }) {
    const { status, report } = await (
      await get(`/interventions/${job.id}`)
    ).json();
    if (status !== 'completed' || !report.pdfKey) return false;

    const hashes = await Promise.all(
      report.photos.map(async photo =>
        hash('sha256', await bytesOf(photo.storageKey)),
      ),
    );
    const { photoCount } = await readPdf(await bytesOf(report.pdfKey));
    return (
      photoCount === photos.length &&
      photos.every(({ sha256 }, index) => sha256 === hashes[index])
    );
  }

  let count = 0;
  for (const visit of visits) count += await isWhole(visit);
  return count;
}

export function check(what, found, expected) {
  console.log(
    `${found === expected ? 'ok    ' : 'FAILED'} ${what}: ${found} (expected ${expected})`,
  );
  if (found !== expected) process.exitCode = 1;
}
