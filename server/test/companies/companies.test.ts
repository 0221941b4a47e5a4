import { describe, expect, it } from 'vitest';
import { createCompany, createDeskUser, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const SETUP = {
  name: 'Harbor',
  timeZone: 'Europe/Berlin',
  plant: { name: 'North', lat: 48.1, lng: 11.5 },
};

const createFirstManager = () => createUser(server, { role: 'manager' });

describe('setup', () => {
  it('gives the same token the company and its first plant', async () => {
    const manager = await createFirstManager();
    const { id } = (await manager.post('/company', SETUP)).body;
    expect((await manager.get('/plants')).body.items).toMatchObject([
      { ...SETUP.plant, companyId: id },
    ]);
  });

  it('creates one company for concurrent repeats', async () => {
    const manager = await createFirstManager();
    const responses = await Promise.all([1, 2, 3].map(() => manager.post('/company', SETUP)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  });

  it('refuses a second company', async () => {
    const { manager } = await createCompany(server);
    expect((await manager.post('/company', SETUP)).body.code).toBe('company_exists');
  });

  it('refuses the desk', async () => {
    expect((await (await createDeskUser(server)).post('/company', SETUP)).status).toBe(403);
  });

  it('reports an unknown time zone on its field', async () => {
    const manager = await createFirstManager();
    const { body } = await manager.post('/company', { ...SETUP, timeZone: 'Mars/Base' });
    expect(body.fieldErrors).toEqual({ timeZone: expect.stringContaining('Choose a time zone') });
  });

  it('can list the time zones beforehand', async () => {
    const manager = await createFirstManager();
    expect((await manager.get('/time-zones')).body.items).toContainEqual({
      id: 'Asia/Kolkata',
      name: 'India Standard Time',
    });
  });
});

describe('settings', () => {
  it('changes only the given fields', async () => {
    const { manager, name, timeZone } = await createCompany(server);
    await manager.patch('/company', { concreteAgeLimitMinutes: 120 });
    expect((await manager.get('/company')).body).toMatchObject({
      name,
      timeZone,
      concreteAgeLimitMinutes: 120,
    });
  });

  it('refuses a dispatcher', async () => {
    const { dispatcher } = await createCompany(server);
    expect((await dispatcher.patch('/company', { name: 'X' })).status).toBe(403);
  });
});
