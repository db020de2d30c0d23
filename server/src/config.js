import { cleanEnv, makeValidator, port, str, url } from 'envalid';

const requireSecret = makeValidator((value) => {
  if (value.length < 32) throw new Error('must have at least 32 characters');
  return value;
});

const requireCount = makeValidator((value) => {
  if (!/^\d+$/.test(value)) throw new Error(`must be a non-negative integer; received "${value}"`);
  return Number(value);
});

const OPTIONAL = { default: undefined };

/** Validates `environment`. On failure it prints each invalid variable and exits the process. */
export function loadConfig(environment) {
  const variables = cleanEnv(environment, {
    DATABASE_URL: str(),
    PUBLIC_BASE_URL: url(),
    SMTP_URL: url(),
    MAIL_FROM: str(),
    SESSION_SECRET: requireSecret(),
    TRUST_PROXY: requireCount({ default: 0 }),
    PORT: port({ default: 4000 }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
    PASS_TYPE_IDENTIFIER: str(OPTIONAL),
    PASS_TEAM_IDENTIFIER: str(OPTIONAL),
    PASS_CERTIFICATE_FILE: str(OPTIONAL),
    PASS_PRIVATE_KEY_FILE: str(OPTIONAL),
    PASS_PRIVATE_KEY_PASSPHRASE: str(OPTIONAL),
    PASS_WWDR_CERTIFICATE_FILE: str(OPTIONAL),
    ASSISTANT_BASE_URL: url(OPTIONAL),
    ASSISTANT_MODEL: str(OPTIONAL),
    ASSISTANT_API_KEY: str(OPTIONAL),
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    publicBaseUrl: variables.PUBLIC_BASE_URL.replace(/\/$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    sessionSecret: variables.SESSION_SECRET,
    trustedProxyCount: variables.TRUST_PROXY,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    walletPass: {
      typeIdentifier: variables.PASS_TYPE_IDENTIFIER,
      teamIdentifier: variables.PASS_TEAM_IDENTIFIER,
      certificateFile: variables.PASS_CERTIFICATE_FILE,
      privateKeyFile: variables.PASS_PRIVATE_KEY_FILE,
      privateKeyPassphrase: variables.PASS_PRIVATE_KEY_PASSPHRASE,
      wwdrCertificateFile: variables.PASS_WWDR_CERTIFICATE_FILE,
    },
    assistant: {
      baseUrl: variables.ASSISTANT_BASE_URL,
      model: variables.ASSISTANT_MODEL,
      apiKey: variables.ASSISTANT_API_KEY,
    },
  };
}
