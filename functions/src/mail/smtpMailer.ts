import { getHostName, isLocalHost, readSetting, readUrlSetting } from '../common/settings';
import type { Mailer } from './mailer';

export const MAIL_SECRETS = ['SMTP_URL'];

/** Nodemailer's defaults (up to 10 minutes) exceed the function's own timeout. */
const SMTP_TIMEOUT_MS = 10_000;

/** The URL is not passed to Nodemailer, which would let its query string disable TLS. */
export function getTransportOptions(url: URL) {
  const secure = url.protocol === 'smtps:';
  return {
    host: getHostName(url),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLocalHost(url),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailer(): Mailer {
  const options = getTransportOptions(readUrlSetting('SMTP_URL', ['smtp:', 'smtps:']));
  const from = readSetting('MAIL_FROM');
  return {
    async sendMessage(message) {
      const { createTransport } = await import('nodemailer');
      await createTransport(options).sendMail({ ...message, from });
    },
  };
}
