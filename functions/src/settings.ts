import {defineSecret, defineString} from 'firebase-functions/params';

// `firebase deploy` reads the secrets from Secret Manager and the other settings from functions/.env.
const SECRET_PARAMETERS = {
  SIGNING_SECRET: defineSecret('SIGNING_SECRET'),
  SMTP_URL: defineSecret('SMTP_URL'),
  GOOGLE_PLAY_SERVICE_ACCOUNT_KEY: defineSecret('GOOGLE_PLAY_SERVICE_ACCOUNT_KEY'),
};
const PARAMETERS = {
  ...SECRET_PARAMETERS,
  MAIL_FROM: defineString('MAIL_FROM'),
  SUPPORT_EMAIL: defineString('SUPPORT_EMAIL'),
  APP_STORE_APP_ID: defineString('APP_STORE_APP_ID'),
  APP_STORE_ROOT_CERTIFICATE: defineString('APP_STORE_ROOT_CERTIFICATE'),
};

export const SECRETS = Object.values(SECRET_PARAMETERS);

/** Settings have values only during a request, not while the Firebase CLI loads the module. */
export function readSetting(name: keyof typeof PARAMETERS): string {
  const value = PARAMETERS[name].value().trim();
  if (value === '') {
    throw new Error(`The setting ${name} is missing; see docs/deployment.md`);
  }
  return value;
}

export function parseSetting<Value>(name: keyof typeof PARAMETERS, parseText: (text: string) => Value): Value {
  const text = readSetting(name);
  try {
    return parseText(text);
  } catch {
    // The parser's own message can quote the secret.
    throw new Error(`The setting ${name} is malformed; see docs/deployment.md`);
  }
}
