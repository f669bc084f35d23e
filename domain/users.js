import { object } from 'yup';
import { choice, email, flag, id, list } from './fields.js';
import { MAX_COUNT } from './limits.js';
import { ROLES } from './roles.js';

const role = () => choice(ROLES, 'Choose a role.');

export const inviteSchema = object({
  email: email().required('Enter their e-mail address.'),
  role: role(),
});

export const accessChangesSchema = object({
  role: role().optional(),
  active: flag(),
  siteScope: list(
    id().required('Choose sites from the list.'),
    MAX_COUNT.sitesInScope,
    `Choose at most ${MAX_COUNT.sitesInScope} sites.`,
  )
    .typeError('Choose sites from the list.')
    .nullable(),
});
