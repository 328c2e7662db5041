import nodemailer from 'nodemailer';

// Below the app's request timeout of 15 s, so that the user learns of a stalled SMTP server.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
}
