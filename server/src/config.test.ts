import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/crosslane',
  PUBLIC_URL: 'https://a.example.test',
  SMTP_URL: 'smtps://user:password@mail.example.test',
  MAIL_FROM: 'Crosslane <sign-in@example.test>',
};

test('uses no STUN server and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ port: 8080, stunUrls: [], trustProxy: 0 });
});

test.each([
  ['PORT', '', { port: 8080 }],
  ['STUN_URLS', 'stun:a.example.test, stun:10.0.0.1:3478', { stunUrls: ['stun:a.example.test', 'stun:10.0.0.1:3478'] }],
  ['TRUST_PROXY', '2', { trustProxy: 2 }],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', { trustProxy: ['loopback', '10.0.0.0/8'] }],
])('reads %s=%s', (name, value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, [name]: value })).toMatchObject(expected);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/crosslane'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'http://a.example.test'],
  ['SMTP_URL', 'mail.example.test'],
  ['MAIL_FROM', 'Crosslane'],
  ['STUN_URLS', 'turn:a.example.test'],
  ['TRUST_PROXY', 'true'],
])('names the variable when %s=%s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
