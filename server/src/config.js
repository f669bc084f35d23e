import { resolve } from 'node:path';
import { number, object, string } from 'yup';

const MIN_SECRET_LENGTH = 32;

const address = (...protocols) =>
  string().test({
    name: 'address',
    message: ({ path }) =>
      `${path} must be an address that starts with ${protocols.join('// or ')}//`,
    skipAbsent: true,
    test: value => protocols.includes(URL.parse(value)?.protocol),
  });

const missing = ({ path }) => `${path} is not set`;
const wholeNumber = () =>
  number()
    .integer()
    .min(0)
    .typeError(({ path }) => `${path} must be a number`);

const settingsSchema = object({
  DATABASE_URL: string().required(missing),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber().max(65535).default(4000),
  PUBLIC_URL: address('https:', 'http:').required(missing),
  SECRET_KEY: string().required(missing).min(MIN_SECRET_LENGTH),
  STORAGE_DIR: string().required(missing),
  SMTP_URL: address('smtps:', 'smtp:').required(missing),
  MAIL_FROM: string().required(missing),
  SMS_GATEWAY_URL: address('https:', 'http:'),
  GOOGLE_CLIENT_ID: string(),
  GOOGLE_CLIENT_SECRET: string().when('GOOGLE_CLIENT_ID', {
    is: Boolean,
    then: secret => secret.required(missing),
  }),
  TRUST_PROXY: wholeNumber().default(0),
});

/** Reads the environment, or throws an error that lists every wrong setting. */
export function readConfig(environment) {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const settings = settingsSchema.validateSync(given, {
    abortEarly: false,
    stripUnknown: true,
  });

  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    secretKey: settings.SECRET_KEY,
    storageDir: resolve(settings.STORAGE_DIR),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    googleClientId: settings.GOOGLE_CLIENT_ID,
    googleClientSecret: settings.GOOGLE_CLIENT_SECRET,
    trustProxy: settings.TRUST_PROXY,
  };
}
