import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';

const DATABASE_URL = 'postgres://drumway@127.0.0.1/drumway';

it('requires only DATABASE_URL', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it('names a missing setting', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL: must be a PostgreSQL URL');
});

it('names an invalid setting', () => {
  expect(() => loadConfig({ DATABASE_URL, PORT: 'eighty' })).toThrow('PORT');
});
