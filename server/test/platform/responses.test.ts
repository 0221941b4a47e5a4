import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { compileBulkSerializer } from '../../src/plugins/validation.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('forbids an HTTP cache to store a company’s data', async () => {
  const { manager } = await createCompany(server);
  expect(await manager.get('/plants')).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

it('compresses a large response', async () => {
  const { manager } = await createCompany(server);
  const headers = { authorization: `Bearer ${manager.token}`, 'accept-encoding': 'gzip' };
  const response = await server.app.inject({ url: '/time-zones', headers });
  expect(JSON.parse(String(gunzipSync(response.rawPayload))).items).not.toHaveLength(0);
});

it('carries the server’s time, also on a refusal', async () => {
  const { headers } = await server.createClient().get('/plants');
  expect(Number(headers['x-server-time'])).toBe(server.now.getTime());
});

it('carries security headers, also on a refusal', async () => {
  expect((await server.createClient().get('/plants')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
});

describe('the bulk serializer', () => {
  const itemSchema = z
    .object({
      name: z.string().nullable(),
      at: z.date().nullable(),
      loadM3: z.number().nullable(),
      status: z.enum(['idle', 'loading']).nullable(),
      times: z.partialRecord(z.enum(['loaded', 'arrived']), z.date().optional()),
    })
    .meta({ id: 'BulkItem' });
  const serialize = compileBulkSerializer({ schema: z.array(itemSchema.nullable()) });
  const at = new Date('2027-01-10T08:00:00.120Z');
  const item = { name: '"\\\n\ud83d 😀', at, loadM3: 7.5, status: 'idle', times: { loaded: at } };

  it('writes what JSON.stringify writes', () => {
    const times = { arrived: undefined };
    const items = [item, null, { name: null, at: null, loadM3: null, status: null, times }];
    expect(serialize(items)).toBe(JSON.stringify(items));
  });

  it('drops an undeclared field', () => {
    expect(serialize([{ ...item, passwordHash: 'secret' }])).toBe(JSON.stringify([item]));
  });

  it('refuses a value of the wrong type', () => {
    expect(() => serialize([{ ...item, loadM3: '7.5' }])).toThrow(z.ZodError);
  });
});
