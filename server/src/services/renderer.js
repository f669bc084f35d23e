import { Piscina } from 'piscina';

const GIVE_UP_AFTER_MS = 90_000;

/** Decodes pictures and draws PDFs on worker threads, so that requests never wait. */
export function createRenderer() {
  const poolFor = (file, options) =>
    new Piscina({
      filename: new URL(file, import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      ...options,
    });

  // Decoding a HEIC takes about 400 MB, which an idle thread gives back.
  const pictures = poolFor('../rendering/pictures.js', {
    idleTimeout: 30_000,
  });
  const reports = poolFor('../rendering/report/drawReport.js', {
    idleTimeout: Infinity,
  });

  const task = (pool, name) => input =>
    pool.run(input, { name, signal: AbortSignal.timeout(GIVE_UP_AFTER_MS) });

  return {
    makeRenditions: task(pictures, 'makeRenditions'),
    makeLogo: task(pictures, 'makeLogo'),
    pictureFirstPage: task(pictures, 'pictureFirstPage'),
    drawReport: task(reports, 'drawReport'),
    close: () => Promise.all([pictures.destroy(), reports.destroy()]),
  };
}
