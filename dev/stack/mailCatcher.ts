import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import * as z from 'zod';

import { LOOPBACK_HOST, startHttpServer, startServices, type Service } from '../servers';
import type { StackConfig } from './config';

const mailSchema = z.object({
  /** The envelope's recipients. */
  to: z.array(z.string()),
  from: z.string(),
  subject: z.string(),
  text: z.string(),
  /** The six-digit sign-in code, if the text has one. */
  code: z.string().nullable(),
});

export type Mail = z.infer<typeof mailSchema>;

async function startSmtpServer(port: number, onMail: (mail: Mail) => void): Promise<Service> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        onMail({ to, from: from?.text ?? '', subject, text, code: /\b\d{6}\b/.exec(text)?.[0] ?? null });
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP catcher: ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}

/** Accepts mail by SMTP and serves it as JSON at `GET /?to=ADDRESS`. */
export function startMailCatcher({ ports }: StackConfig, onMail?: (mail: Mail) => void): Promise<Service> {
  const inbox: Mail[] = [];
  return startServices([
    () =>
      startSmtpServer(ports.smtp, (mail) => {
        inbox.push(mail);
        onMail?.(mail);
      }),
    () =>
      startHttpServer({ host: LOOPBACK_HOST, port: ports.inbox }, (request, response) => {
        const recipient = new URLSearchParams(request.url?.split('?')[1]).get('to');
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(inbox.filter(({ to }) => recipient === null || to.includes(recipient))));
      }),
  ]);
}

/** Returns the mail sent to `recipient`, oldest first. */
export async function fetchMail({ ports }: StackConfig, recipient: string): Promise<Mail[]> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.inbox}/?to=${encodeURIComponent(recipient)}`);
  return z.array(mailSchema).parse(await response.json());
}

export function printMail({ to, subject, code }: Mail): void {
  console.log(code ? `Sign-in code for ${to.join(', ')}: ${code}` : `Mail for ${to.join(', ')}: ${subject}`);
}
