import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const PLANT = { name: 'East', lat: 48.2, lng: 11.6 };
const PROJECT = { name: 'East', siteLat: 48.2, siteLng: 11.6 };
let company;
beforeEach(async () => {
  company = await createCompany(server);
});

describe.each([
  { topic: 'plants', path: '/plants', fields: PLANT },
  { topic: 'projects', path: '/projects', fields: PROJECT },
])('$path', ({ topic, path, fields }) => {
  const createSite = (overrides = {}) => company.dispatcher.post(path, { ...fields, ...overrides });
  const listNames = async (query: string) =>
    (await company.dispatcher.get(`${path}?${query}`)).body.items.map(({ name }) => name);

  it('creates one record for concurrent requests with one id', async () => {
    const id = randomUUID();
    const responses = await Promise.all([createSite({ id }), createSite({ id })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it('changes only the given fields', async () => {
    const { id } = (await createSite()).body;
    await company.dispatcher.patch(`${path}/${id}`, { name: 'West' });
    expect((await company.dispatcher.get(`${path}/${id}`)).body).toMatchObject({
      ...fields,
      name: 'West',
    });
  });

  it('pages through records that share a name', async () => {
    await createSite();
    await createSite();
    const { nextCursor } = (await company.dispatcher.get(`${path}?search=east&limit=1`)).body;
    expect(await listNames(`search=east&cursor=${nextCursor}`)).toEqual(['East']);
  });

  it('searches for a wildcard character literally', async () => {
    await createSite({ name: '100% 东区' });
    expect(await listNames('search=%25')).toEqual(['100% 东区']);
  });

  it('refuses to edit another company’s record', async () => {
    const { id } = (await createSite()).body;
    const { manager } = await createCompany(server);
    expect((await manager.patch(`${path}/${id}`, { name: 'X' })).status).toBe(404);
  });

  it('does not return another company’s record for a reused id', async () => {
    const { id } = (await createSite()).body;
    const { manager } = await createCompany(server);
    expect((await manager.post(path, { ...fields, id })).body.code).toBe('id_conflict');
  });

  it('tells the office about a change', async () => {
    const { drainEvents } = await subscribeToEvents(server, company.manager);
    await createSite();
    expect(await drainEvents()).toEqual([{ topic }]);
  });

  it('refuses a driver', async () => {
    expect((await (await company.createDriver()).get(path)).status).toBe(403);
  });
});

it('gives a project a site radius of 200 m by default', async () => {
  expect((await company.dispatcher.post('/projects', PROJECT)).body.siteRadiusM).toBe(200);
});

it('finds a project by its customer', async () => {
  const { id } = await company.createProject({ customer: 'Northline Civil' });
  expect((await company.dispatcher.get('/projects?search=northline')).body.items).toMatchObject([
    { id },
  ]);
});

it('refuses a latitude out of range', async () => {
  const { body } = await company.dispatcher.post('/plants', { ...PLANT, lat: 91 });
  expect(Object.keys(body.fieldErrors)).toEqual(['lat']);
});
