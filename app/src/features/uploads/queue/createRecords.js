const FORMAT = 1;

/**
 * One member's queue items: a key each in the phone's settings store, and their bytes in a
 * folder of the app's own. An item is `{ id, type, state, payload, createdAt, filePath? }`.
 */
export function createRecords({
  device: { settings, files },
  memberId,
  onChange,
}) {
  const keyPrefix = `queue/${memberId}/`;
  const folder = `outbox/${memberId}`;
  const items = new Map();
  let lastChange = Promise.resolve();

  const all = () =>
    [...items.values()].sort((a, b) => a.createdAt - b.createdAt);

  async function apply(id, changed) {
    const before = items.get(id);
    const after = changed(before);
    if (after === before) return;

    if (after) {
      await settings.setItem(
        keyPrefix + id,
        JSON.stringify({ ...after, format: FORMAT }),
      );
      items.set(id, after);
    } else {
      await settings.removeItem(keyPrefix + id);
      items.delete(id);
    }
    onChange(all());
  }

  /** A kill between copying a file and saving its record leaves bytes that nothing names. */
  async function removeStrayFiles() {
    const named = new Set(all().map(item => item.filePath));

    for (const { path } of await files.list(folder)) {
      if (!named.has(path)) await files.remove(path);
    }
  }

  return {
    all,
    get: id => items.get(id),
    pathFor: fileName => `${folder}/${fileName}`,

    async load() {
      const keys = (await settings.getAllKeys()).filter(key =>
        key.startsWith(keyPrefix),
      );

      for (const [, json] of await settings.multiGet(keys)) {
        const item = JSON.parse(json);
        items.set(item.id, item);
      }
      await removeStrayFiles();
      onChange(all());
    },

    /**
     * Replaces an item by what `changed` makes of it, or removes it when that is nothing.
     * Changes run one after another, and none shows before it is on disk.
     */
    change(id, changed) {
      const change = lastChange.then(() => apply(id, changed));
      lastChange = change.catch(() => {});

      return change;
    },
  };
}
