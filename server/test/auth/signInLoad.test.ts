import { verify } from '@node-rs/argon2';
import { expect, it, onTestFinished, vi } from 'vitest';
import { generateSecret } from '../../src/lib/secrets.ts';
import { MAX_QUEUED_VERIFICATION_COUNT } from '../../src/modules/auth/passwords.ts';
import { createCompany, PASSWORD } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

vi.mock('@node-rs/argon2', { spy: true });

const server = setUpTestServer();

function signIn(identifier: string) {
  return server.createClient().post('/auth/login', { identifier, password: PASSWORD });
}

/** Holds every password verification until the returned function supplies its result. */
function holdVerifications() {
  let release;
  vi.mocked(verify)
    .mockClear()
    .mockReturnValue(new Promise((resolve) => (release = resolve)));
  onTestFinished(() => void vi.mocked(verify).mockReset());
  return release;
}

const waitForVerification = () => expect.poll(() => verify, { timeout: 15_000 }).toHaveBeenCalled();

it('serves signed-in accounts while more sign-ins wait than the pool has connections', async () => {
  const { manager } = await createCompany(server);
  const release = holdVerifications();
  const signIns = Array.from({ length: 20 }, (_, index) => signIn(`name${index}`));
  await waitForVerification();

  const { status } = await manager.get('/company');

  release(false);
  await Promise.all(signIns);
  expect(status).toBe(200);
});

it('answers 503 at once when the verification queue is full', async () => {
  const release = holdVerifications();
  const signIns = Array.from({ length: MAX_QUEUED_VERIFICATION_COUNT + 10 }, (_, index) =>
    signIn(`name${index}`),
  );

  const firstResponse = await Promise.race(signIns);

  release(false);
  await Promise.all(signIns);
  expect(firstResponse).toMatchObject({ status: 503, headers: { 'retry-after': '2' } });
});

it('refuses the old password when a reset commits during its verification', async () => {
  const { manager, dispatcher } = await createCompany(server);
  const release = holdVerifications();
  const response = signIn(dispatcher.username);
  await waitForVerification();

  await manager.put(`/users/${dispatcher.id}/password`, { password: generateSecret() });
  release(true);

  expect((await response).status).toBe(401);
});

it('admits any number of parallel sign-ins with the correct password', async () => {
  const { manager } = await createCompany(server);
  const responses = await Promise.all(Array.from({ length: 8 }, () => signIn(manager.username)));
  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
});
