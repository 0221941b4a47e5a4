import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';

const DATABASE_URL = 'postgres://drumway@127.0.0.1/drumway';

it('requires only DATABASE_URL', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it('names a missing setting', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL: must be a PostgreSQL URL');
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', ''],
  ['TRUSTED_PROXIES', 'proxy.internal'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, 10.0.0.300'],
])('names the invalid setting %s=%j', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

it.each(['', 'loopback, 10.0.0.0/8,2001:db8::1'])('accepts TRUSTED_PROXIES=%j', (value) => {
  expect(loadConfig({ DATABASE_URL, TRUSTED_PROXIES: value }).TRUSTED_PROXIES).toBe(value);
});
