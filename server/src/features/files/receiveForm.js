import { promisify } from 'node:util';
import { MAX_BYTES, MAX_COUNT } from '@zonebook/domain/limits';
import multer from 'multer';
import { ApiError, fileTooLarge } from '../../http/errors.js';

/**
 * Reads a multipart form, streaming its `file` to disk, and calls `use(fields, received)`.
 * What `use` does not keep is gone by the time this returns.
 */
export async function receiveForm({ storage, req, maxBytes }, use) {
  if (
    req.get('Content-Length') >
    maxBytes + MAX_COUNT.formFields * MAX_BYTES.formField
  )
    throw fileTooLarge(maxBytes);

  const readForm = multer({
    limits: {
      fileSize: maxBytes,
      files: 1,
      fields: MAX_COUNT.formFields,
      fieldSize: MAX_BYTES.formField,
    },
    storage: {
      _handleFile: (_req, file, done) =>
        storage
          .receive(file.stream)
          .then(received => done(null, received), done),
      _removeFile: (_req, received, done) =>
        storage.discard(received).then(() => done(null), done),
    },
  }).single('file');

  try {
    await promisify(readForm)(req, req.res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw fileTooLarge(maxBytes);
    if (error.syscall) throw error;
    throw new ApiError(
      400,
      'malformed',
      'Send a whole multipart form: its fields, then one part named file.',
    );
  }

  try {
    return await use(req.body, req.file);
  } finally {
    if (req.file) await storage.discard(req.file);
  }
}
