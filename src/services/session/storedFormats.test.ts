import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildMessage } from '../../../dev/testing/factories/chat';
import { buildTrip } from '../../../dev/testing/factories/dispatch';
import storageVersion1 from '../../../dev/testing/storageVersion1.json';
import {
  createTestDependencies,
  createTestServices,
  setOnline,
} from '../../../dev/testing/testServices';
import { outboxKinds } from '../outbox/outboxKinds';

// The fixture is what release 1.0 leaves on a phone. When a test here fails, make the code read that
// format again: an existing record of the fixture never changes.
const { token, photos, items } = storageVersion1;

function createApi() {
  const api = new FakeApi();
  api.on('POST', '/service/messages', () => buildMessage(1));
  api.on('POST', '/trips/:id/stages', () => buildTrip());
  api.on('POST', '/trips/:id/signature', () => buildTrip());
  api.on('POST', '/positions', () => ({ storedCount: 1, discardedItems: [] }));
  api.on('POST', '/positions/permission-refusal', () => undefined);
  return api;
}

/** Launches a later release, offline, on the stored data. */
async function launchOnFixture() {
  const dependencies = { ...createTestDependencies(createApi()), appVersion: '99.0.0' };
  await dependencies.tokenStore.write(JSON.stringify(token));
  for (const [key, record] of Object.entries(items)) {
    await dependencies.storage.setItem(key, JSON.stringify(record));
  }
  for (const [name, uri] of Object.entries(photos)) dependencies.photos.copies.set(name, uri);
  setOnline(dependencies, false);

  const session = await createTestServices(dependencies).sessionManager.restore();
  if (!session) throw new Error('The stored session was not restored');
  return { dependencies, session };
}

test('restores the account', async () => {
  const { session } = await launchOnFixture();

  expect(session.account.get()).toMatchObject(items['account/user-1/account'].value);
});

test('restores a draft with its quote and record', async () => {
  const { session } = await launchOnFixture();

  expect(session.drafts.get('chat/own')).toEqual(items['account/user-1/draft/chat/own'].value);
});

test('restores a draft’s photo', async () => {
  const { session } = await launchOnFixture();

  expect(session.draftPhotos.photos.get()).toEqual([
    { ...items['account/user-1/draftPhotos'].value[0], uri: photos['draft_user-1_photo-1'] },
  ]);
});

test('restores the driver’s choice to share the location', async () => {
  const { session } = await launchOnFixture();

  expect(session.location.state.get()).toMatchObject(items['account/user-1/locationSharing'].value);
});

test('the fixture holds an entry of every outbox kind', async () => {
  const { session } = await launchOnFixture();

  expect(new Set(session.outbox.entries.get().map(({ kind }) => kind))).toEqual(
    new Set(outboxKinds.map(({ name }) => name)),
  );
});

test.each([
  {
    label: 'a note with a quote and a record',
    path: '/service/messages',
    query: { companyId: 'company-1' },
    body: {
      id: 'entry-1',
      text: 'This one',
      isPrivate: true,
      replyToId: 'message-1',
      reference: { type: 'vehicle', id: 'vehicle-1' },
    },
  },
  {
    label: 'a message with a photo',
    path: '/service/messages',
    body: {
      id: 'entry-2',
      text: 'The display',
      isPrivate: 'false',
      photo: photos['user-1_entry-2'],
    },
  },
  {
    label: 'a stage',
    path: '/trips/trip-1/stages',
    body: { status: 'unloaded', at: '2027-01-10T09:00:03.000Z' },
  },
  {
    label: 'a signature',
    path: '/trips/trip-1/signature',
    body: { photo: photos['user-1_entry-4'] },
  },
  {
    label: 'fixes',
    path: '/positions',
    body: items['account/user-1/outbox/entry-5'].value.payload,
  },
  { label: 'a permission refusal', path: '/positions/permission-refusal' },
])('sends $label from the stored outbox', async ({ label: _label, ...request }) => {
  const { dependencies, session } = await launchOnFixture();

  setOnline(dependencies, true);
  await session.outbox.flush();

  expect(dependencies.api.getRequests('POST', request.path)).toContainEqual(
    expect.objectContaining({ ...request, token: 'stored-token' }),
  );
});
