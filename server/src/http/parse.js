import { MAX_BYTES } from '@zonebook/domain/limits';
import express from 'express';
import { ValidationError } from 'yup';
import { invalid } from './errors.js';

// A key such as "toString" would break the objects that yup casts.
const isUsableKey = key => !(key in Object.prototype);

const jsonReader = limit =>
  express.json({
    limit,
    reviver: (key, value) => (isUsableKey(key) ? value : undefined),
  });

const readLargeJson = jsonReader(MAX_BYTES.jsonBody);

/** Someone who is not signed in can have only a small body read, and only to sign in. */
export const readSignInJson = jsonReader(MAX_BYTES.signInBody);
export const readMembersJson = (req, res, next) =>
  req.member ? readLargeJson(req, res, next) : next();

/** Gives the input as the schema cleans it, without unknown fields, or throws a 422. */
export function parse(schema, input = {}) {
  if (Array.isArray(input)) throw invalid({ body: 'Send a JSON object.' });

  const entries = Object.entries(input).filter(([key]) => isUsableKey(key));

  try {
    return schema.validateSync(Object.fromEntries(entries), {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;

    const fields = {};
    for (const { path, message } of error.inner) fields[path] ??= message;
    throw invalid(fields);
  }
}

/** A form's fields are plain values, but multer makes an object of one named "a[b]". */
export function parseForm(schema, fields = {}) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'object' ? null : value,
  ]);

  return parse(schema, Object.fromEntries(entries));
}
