// These tests only parse settings. None opens a connection.

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readFileServerSettings } from '../files/fileServer';
import { createSmtpMailer, getTransportOptions } from '../mail/smtpMailer';
import { isLocalHost } from './settings';

const SETTINGS = {
  FILE_SERVER_URL: 'https://files.example',
  FILE_SERVER_BUCKET: 'tactus',
  FILE_SERVER_ACCESS_KEY: 'access',
  FILE_SERVER_SECRET_KEY: 'secret',
  SMTP_URL: 'smtp://mail.example',
  MAIL_FROM: 'tactus@school.example',
};

beforeEach(() => Object.entries(SETTINGS).forEach(([name, value]) => vi.stubEnv(name, value)));
afterEach(() => vi.unstubAllEnvs());

test.each(['localhost', '127.0.0.1', '[::1]', '10.0.0.5', '172.16.0.1', '172.31.255.255', '192.168.1.20'])(
  '%s is local',
  (host) => {
    expect(isLocalHost(new URL(`http://${host}`))).toBe(true);
  },
);

test.each([
  'files.example',
  'localhost.example',
  '127.0.0.1.example',
  '172.32.0.1',
  '203.0.113.7',
  '[2001:db8::1]',
])('%s is not local', (host) => {
  expect(isLocalHost(new URL(`http://${host}`))).toBe(false);
});

test.each(Object.keys(SETTINGS))('a missing %s is named', (name) => {
  vi.stubEnv(name, '');
  expect(() => [readFileServerSettings(), createSmtpMailer()]).toThrow(`Setting ${name} is missing`);
});

test('a trailing newline in a secret is ignored', () => {
  vi.stubEnv('FILE_SERVER_SECRET_KEY', 'secret\n');
  expect(readFileServerSettings().secretKey).toBe('secret');
});

test('a remote file server must use https', () => {
  vi.stubEnv('FILE_SERVER_URL', 'http://files.example');
  expect(readFileServerSettings).toThrow('must use https');
});

test('an invalid URL is reported without its value', () => {
  vi.stubEnv('SMTP_URL', 'user:password@mail.example');
  expect(createSmtpMailer).toThrow(/^Setting SMTP_URL must be a URL with protocol smtp: or smtps:$/);
});

test.each([
  ['smtp://mail.example', { port: 587, secure: false, requireTLS: true }],
  ['smtp://mail.example?requireTLS=false', { requireTLS: true }],
  ['smtps://mail.example', { port: 465, secure: true }],
  ['smtp://127.0.0.1:2525', { port: 2525, requireTLS: false }],
  ['smtps://a%40b:p%2Fw@mail.example', { auth: { user: 'a@b', pass: 'p/w' } }],
])('%s gives the transport options %o', (url, expectedOptions) => {
  expect(getTransportOptions(new URL(url))).toMatchObject(expectedOptions);
});
