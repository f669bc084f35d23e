import { Piscina } from 'piscina';

const GIVE_UP_AFTER_MS = 60_000;

/** A worker thread that runs one task at a time. Waiting for a turn never counts against a task. */
function startThread(file, idleTimeout) {
  const pool = new Piscina({
    filename: new URL(file, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
  });
  let lastTask = Promise.resolve();

  return {
    close: () => pool.destroy(),

    task: name => input => {
      const task = lastTask.then(() =>
        pool.run(input, {
          name,
          signal: AbortSignal.timeout(GIVE_UP_AFTER_MS),
        }),
      );
      lastTask = task.catch(() => {});

      return task;
    },
  };
}

/** Decodes pictures and draws PDFs on worker threads, so that requests never wait. */
export function createRenderer() {
  // Decoding a HEIC takes about 400 MB, which an idle thread gives back.
  const pictures = startThread('../rendering/pictures.js', 30_000);
  const reports = startThread('../rendering/report/drawReport.js', Infinity);

  return {
    makeRenditions: pictures.task('makeRenditions'),
    makeLogo: pictures.task('makeLogo'),
    pictureFirstPage: pictures.task('pictureFirstPage'),
    drawReport: reports.task('drawReport'),
    close: () => Promise.all([pictures.close(), reports.close()]),
  };
}
