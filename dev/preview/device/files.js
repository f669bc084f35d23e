import { createStore, del, entries as readAll, set } from 'idb-keyval';
import { createBlobFiles } from '../../standIns/blobFiles';

const disk = createStore('zonebook-files', 'files');
const entries = new Map();
const urls = new WeakMap();

export async function loadFiles() {
  for (const [path, entry] of await readAll(disk)) entries.set(path, entry);
}

export const files = createBlobFiles(entries, {
  persist: (path, entry) => (entry ? set(path, entry, disk) : del(path, disk)),

  uriOf(path) {
    const blob = entries.get(path)?.blob;
    if (blob && !urls.has(blob)) urls.set(blob, URL.createObjectURL(blob));

    return urls.get(blob);
  },
});
