// Every size, length, count and rate that Zonebook refuses to go past.

export const KB = 1024;
export const MB = 1024 * KB;
const MINUTE = 60;
const HOUR = 60 * MINUTE;

export const MAX_BYTES = {
  attachment: 25 * MB,
  logo: 5 * MB,
  signature: MB,
  jsonBody: 2 * MB,
  signInBody: 32 * KB,
  formField: 8 * KB,
  downloadsOnPhone: 500 * MB,
};

export const MAX_PIXELS = {
  previewSource: 100_000_000,
  signature: 16_000_000,
};

export const MAX_LENGTH = {
  name: 120,
  email: 254,
  phone: 30,
  password: 200,
  address: 300,
  notes: 4000,
  search: 100,
  cursor: 4000,
  fileName: 255,
  caption: 200,
  workDone: 20_000,
  checklistItem: 200,
  checklistNote: 500,
  reportFooter: 300,
  invoiceRef: 60,
};

export const MAX_COUNT = {
  filesAddedAtOnce: 50,
  checklistItems: 100,
  parts: 100,
  partQuantity: 9999,
  reportPhotos: 40,
  sitesInScope: 1000,
  planningDays: 7,
  countedOnBoard: 10_000,
  formFields: 20,
};

export const MIN_PASSWORD_LENGTH = 8;
export const PAGE_SIZE = 30;
export const START_WINDOW_MINUTES = 60;

export const DURATION_MINUTES = { min: 15, max: 720 };
export const MINUTES_SPENT = { min: 1, max: 2880 };
export const ZONE_NUMBER = { min: 1, max: 9999 };
export const YEAR = { min: 1950, max: 2100 };

export const LIFETIME = {
  reportLinkDays: 30,
  inviteDays: 7,
  resetCodeMinutes: 30,
  calendarConsentMinutes: 15,
  unfinishedUploadDays: 7,
  dutyHours: 12,
};

export const RATES = {
  passwordPerAccount: { attempts: 10, seconds: 15 * MINUTE },
  passwordPerAddress: { attempts: 100, seconds: 15 * MINUTE },
  registrationsPerAddress: { attempts: 30, seconds: HOUR },
  codeGuessesPerEmail: { attempts: 10, seconds: 15 * MINUTE },
  resetMailsPerEmail: { attempts: 5, seconds: HOUR },
  resetMailsPerAddress: { attempts: 50, seconds: HOUR },
  messagesPerCompany: { attempts: 2000, seconds: 24 * HOUR },
};
