/**
 * The app's file interface over a Map of path → `{ blob, savedAt }`.
 * `persist(path, entry)` is awaited before each change, with no entry for a removal.
 */
export function createBlobFiles(
  entries,
  { persist = () => {}, uriOf = path => `file:///${path}` } = {},
) {
  const blobAt = path => entries.get(path).blob;
  const pathsIn = folder =>
    [...entries.keys()].filter(path => path.startsWith(`${folder}/`));

  async function write(path, blob) {
    const entry = { blob, savedAt: Date.now() };

    await persist(path, entry);
    entries.set(path, entry);
  }

  async function remove(path) {
    await persist(path);
    entries.delete(path);
  }

  async function download(url, headers, path) {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (!response.ok)
      throw new Error(`The server answered ${response.status}.`);

    await write(path, await response.blob());
  }

  return {
    uriOf,
    remove,
    download,
    takeIn: (uri, path) => download(uri, {}, path),
    formPart: blobAt,
    sizeOf: async path => entries.get(path)?.blob.size ?? null,
    readBytes: async (path, offset, length) =>
      new Uint8Array(
        await blobAt(path)
          .slice(offset, offset + length)
          .arrayBuffer(),
      ),
    writeBase64: (path, base64) =>
      write(
        path,
        new Blob([
          Uint8Array.from(atob(base64), letter => letter.charCodeAt(0)),
        ]),
      ),
    removeFolder: folder => Promise.all(pathsIn(folder).map(remove)),

    async readBase64(path) {
      const bytes = new Uint8Array(await blobAt(path).arrayBuffer());

      return btoa(
        Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
      );
    },

    async move(from, to) {
      await write(to, new Blob([await blobAt(from).arrayBuffer()]));
      await remove(from);
    },

    list: async folder =>
      pathsIn(folder).map(path => ({
        path,
        name: path.split('/').at(-1),
        sizeBytes: blobAt(path).size,
        savedAt: entries.get(path).savedAt,
      })),
  };
}
