import { readFileSync } from 'node:fs';

import dotenv from 'dotenv';

const DEFAULT_PORT = 8443;

/** A missing or invalid setting. Entry points print its message as one line. */
export class ConfigError extends Error {}

/** Returns the environment, with server/.env supplying the variables that it lacks. */
export function readEnvironment() {
  const environment = { ...process.env };
  dotenv.config({
    path: new URL('../.env', import.meta.url),
    processEnv: environment,
    quiet: true,
  });
  return environment;
}

export function readRequiredSetting(environment, name) {
  if (!environment[name]) {
    throw new ConfigError(`${name} is not set.`);
  }
  return environment[name];
}

function readPublicUrl(environment) {
  const publicUrl = readRequiredSetting(environment, 'PUBLIC_URL');
  if (URL.parse(publicUrl)?.protocol !== 'https:') {
    throw new ConfigError(`PUBLIC_URL must be an https:// URL, received "${publicUrl}".`);
  }
  return publicUrl.replace(/\/+$/, '');
}

function readTransportSecurity(environment) {
  const trustProxyHops = Number(environment.TRUST_PROXY_HOPS ?? 0);
  if (!Number.isInteger(trustProxyHops) || trustProxyHops < 0) {
    throw new ConfigError(
      `TRUST_PROXY_HOPS must be a whole number, received "${environment.TRUST_PROXY_HOPS}".`,
    );
  }
  if (environment.TLS_CERT_FILE) {
    const key = readFileSync(readRequiredSetting(environment, 'TLS_KEY_FILE'));
    return { trustProxyHops, tls: { cert: readFileSync(environment.TLS_CERT_FILE), key } };
  }
  if (trustProxyHops === 0) {
    throw new ConfigError(
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY_HOPS behind a TLS proxy.',
    );
  }
  return { trustProxyHops, tls: null };
}

export function parseProductionConfig(environment) {
  return {
    databaseUrl: readRequiredSetting(environment, 'DATABASE_URL'),
    port: Number(environment.PORT ?? DEFAULT_PORT),
    publicUrl: readPublicUrl(environment),
    smtpUrl: readRequiredSetting(environment, 'SMTP_URL'),
    mailFrom: readRequiredSetting(environment, 'MAIL_FROM'),
    ...readTransportSecurity(environment),
  };
}

/** Runs an entry point. A ConfigError ends the process with one line instead of a stack trace. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
