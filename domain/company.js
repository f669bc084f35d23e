import { object } from 'yup';
import { changesTo, exactText, line, paragraph, timeZone } from './fields.js';
import { MAX_LENGTH } from './limits.js';

const COLOR_MESSAGE = 'Enter a colour such as #0B6672.';

/** Where Google's consent ends up, by way of the server. */
export const CONSENT_RETURN_URL = 'zonebook://calendar';

/** Gives "#AABBCC" for "#abc" or "aabbcc", and null for what is no colour. */
export function toHexColor(typed) {
  const digits = String(typed).trim().replace(/^#/, '').toUpperCase();
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) return null;

  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export const companySchema = object({
  name: line().required('Enter your company’s name.'),
  brandColor: line()
    .transform(typed => toHexColor(typed) ?? '')
    .required(COLOR_MESSAGE),
  reportFooter: paragraph(MAX_LENGTH.reportFooter),
  timeZone: timeZone().required('Choose a time zone.'),
});

export const companyChangesSchema = changesTo(companySchema);

export const consentSchema = object({
  code: exactText(MAX_LENGTH.cursor).required('Send the code from Google.'),
  state: exactText(MAX_LENGTH.cursor).required('Send the state from Google.'),
});
