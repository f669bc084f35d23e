import { object } from 'yup';
import { email, exactText, flag, line, phone, timeZone } from './fields.js';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from './limits.js';

const TOO_SHORT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

const accountEmail = () => email().required('Enter your e-mail address.');

export const currentPassword = () =>
  exactText(MAX_LENGTH.password).required('Enter your password.');

export const newPassword = () =>
  exactText(MAX_LENGTH.password)
    .required(TOO_SHORT)
    .min(MIN_PASSWORD_LENGTH, TOO_SHORT);

const ownName = () => line().required('Enter your name.');

/** Gives "K7QM-4XWP", however it was spaced or cased. */
function mailedCode() {
  const message = 'Enter the 8-character code from the e-mail.';

  return line()
    .transform(value =>
      String(value ?? '')
        .toUpperCase()
        .replace(/[^A-Z0-9]/g, '')
        .replace(/^.{4}/, '$&-'),
    )
    .required(message)
    .length(9, message);
}

export const signInSchema = object({
  email: accountEmail(),
  password: currentPassword(),
});

export const registrationSchema = object({
  companyName: line().required('Enter your company’s name.'),
  name: line(),
  email: accountEmail(),
  password: newPassword(),
  timeZone: timeZone().default('UTC'),
});

export const acceptInviteSchema = object({
  email: accountEmail(),
  code: mailedCode(),
  name: ownName(),
  password: newPassword(),
});

export const forgottenPasswordSchema = object({ email: accountEmail() });

export const passwordResetSchema = object({
  email: accountEmail(),
  code: mailedCode(),
  password: newPassword(),
});

export const passwordChangeSchema = object({
  currentPassword: currentPassword(),
  newPassword: newPassword(),
});

export const profileSchema = object({ name: ownName(), phone: phone() });

export const accountDeletionSchema = object({
  password: currentPassword(),
  deleteCompany: flag(),
});
