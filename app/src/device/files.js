import { Directory, File, FileMode, Paths } from 'expo-file-system';

// iOS moves the app's folder on each update, so only relative paths are ever stored.
const fileAt = path => new File(Paths.document, path);
const folderAt = path => new Directory(Paths.document, path);

function newFileAt(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });

  return file;
}

export const files = {
  uriOf: path => fileAt(path).uri,

  formPart: (path, type) => ({ uri: fileAt(path).uri, name: 'file', type }),

  /** Moves a picker's temporary file into the app's own folder. */
  takeIn: async (uri, path) => new File(uri).move(newFileAt(path)),

  move: async (from, to) =>
    fileAt(from).move(newFileAt(to), { overwrite: true }),

  download: async (url, headers, path) =>
    File.downloadFileAsync(url, newFileAt(path), { headers }),

  readBase64: async path => fileAt(path).base64(),

  writeBase64: async (path, base64) =>
    newFileAt(path).write(base64, { encoding: 'base64' }),

  /** Null when there is no such file. */
  async sizeOf(path) {
    const file = fileAt(path);

    return file.exists ? file.size : null;
  },

  /** Reads a part without loading the whole file, as `File.slice()` would. */
  async readBytes(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);

    try {
      const bytesLeft = handle.size - offset;
      handle.offset = offset;
      return handle.readBytes(Math.min(length, bytesLeft));
    } finally {
      handle.close();
    }
  },

  async list(path) {
    const folder = folderAt(path);
    if (!folder.exists) return [];

    return folder.list().map(file => ({
      name: file.name,
      path: `${path}/${file.name}`,
      sizeBytes: file.size,
      savedAt: file.lastModified,
    }));
  },

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },
};
