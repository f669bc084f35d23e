import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { detectCfbf } from '@file-type/cfbf';
import { extensionOf, mimeByName, PDF } from '@zonebook/domain/fileTypes';
import { FileTypeParser } from 'file-type';

const TEXT_EXTENSIONS = ['csv', 'txt', 'svg'];
const OFFICE_EXTENSIONS = ['doc', 'xls', 'ppt', 'docx', 'xlsx', 'pptx'];
const UTF16_MARKS = ['fffe', 'feff'];
const SAMPLE_BYTES = 8192;
const TAB = 0x09;

// The container of old and of password-protected Office files, which may not say which it is.
const OFFICE_CONTAINER = 'application/x-cfb';

/** A NUL alone does not make a file binary: panels pad the names they export with it. */
async function holdsText(path) {
  const sample = await buffer(createReadStream(path, { end: SAMPLE_BYTES }));
  const isBinary =
    sample.includes(0) && sample.some(byte => byte > 0 && byte < TAB);

  return !isBinary || UTF16_MARKS.includes(sample.toString('hex', 0, 2));
}

async function mimeByContent(path) {
  const parser = new FileTypeParser({ customDetectors: [detectCfbf] });

  try {
    return (await parser.fromFile(path))?.mime;
  } catch (error) {
    // The parser throws on a damaged file. A disk error is ours, not the file's.
    if (error.syscall) throw error;
  }
}

/** The bytes decide a file's type wherever they can, and its name where they cannot. */
export async function detectType(path, fileName) {
  const mime = await mimeByContent(path);
  const extension = extensionOf(fileName);

  if (mime === OFFICE_CONTAINER && OFFICE_EXTENSIONS.includes(extension))
    return mimeByName(fileName);

  // Text has no signature, and a note that starts "BMS" would pass for a bitmap.
  if (
    mime !== PDF &&
    TEXT_EXTENSIONS.includes(extension) &&
    (await holdsText(path))
  )
    return mimeByName(fileName);

  return mime;
}
