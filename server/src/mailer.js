import nodemailer from 'nodemailer';

// Below the app's request timeout of 15 s, so that the user learns of a stalled SMTP server.
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      // Without this, a server that offers no STARTTLS would get sign-in links in plain text.
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
}
