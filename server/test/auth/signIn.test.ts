import { describe, expect, it } from 'vitest';
import { createCompany, createDeskUser, generateCode, PASSWORD } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function signIn(identifier, password = PASSWORD) {
  return server.createClient().post('/auth/login', { identifier, password });
}

async function failSignIn(identifier, attemptCount) {
  const responses = [];
  for (let index = 0; index < attemptCount; index++) {
    const { status, body } = await signIn(identifier, 'incorrect');
    responses.push({ status, body });
  }
  return responses;
}

describe('sign-in', () => {
  it('returns a working token with the user and the company', async () => {
    const company = await createCompany(server);
    const { body } = await signIn(company.manager.username);
    const account = await server.createClient(body.token).get('/auth/account');
    expect(account.body).toMatchObject({
      user: { id: company.manager.id },
      company: { id: company.id },
    });
  });

  it('omits the password hash', async () => {
    const { manager } = await createCompany(server);
    expect((await signIn(manager.username)).body.user).not.toHaveProperty('passwordHash');
  });

  it('returns no company for the desk', async () => {
    const deskUser = await createDeskUser(server);
    expect((await signIn(deskUser.username)).body.company).toBeNull();
  });

  it('ignores the case and surrounding spaces of a user name', async () => {
    const { manager } = await createCompany(server);
    expect((await signIn(` ${manager.username.toUpperCase()} `)).status).toBe(200);
  });

  it('compares a phone number by its digits', async () => {
    await createDeskUser(server, { phoneDigits: '15035550199' });
    expect((await signIn('+1 (503) ５５５-0199')).status).toBe(200);
  });

  it('refuses a deactivated account', async () => {
    const deskUser = await createDeskUser(server, { active: false });
    expect(await signIn(deskUser.username)).toMatchObject({
      status: 401,
      body: { code: 'account_deactivated' },
    });
  });
});

describe('sign-in lock', () => {
  it('refuses the correct password after five failures', async () => {
    const { username } = await createDeskUser(server);
    await failSignIn(username, 5);
    expect(await signIn(username)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
    });
  });

  it('ends after 15 minutes', async () => {
    const { username } = await createDeskUser(server);
    await failSignIn(username, 5);
    server.advanceClock({ minutes: 15 });
    expect((await signIn(username)).status).toBe(200);
  });

  it('counts only consecutive failures', async () => {
    const { username } = await createDeskUser(server);
    await failSignIn(username, 4);
    await signIn(username);
    await failSignIn(username, 4);
    expect((await signIn(username)).status).toBe(200);
  });

  it('counts failures by user name and by phone together', async () => {
    const { username } = await createDeskUser(server, { phoneDigits: '5550142' });
    await failSignIn(username, 3);
    await failSignIn('555 0142', 2);
    expect((await signIn(username)).status).toBe(429);
  });

  it('checks only five of many parallel attempts', async () => {
    const { username } = await createDeskUser(server);
    const responses = await Promise.all(
      Array.from({ length: 9 }, () => signIn(username, 'incorrect')),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      401, 401, 401, 401, 401, 429, 429, 429, 429,
    ]);
  });

  it('answers an unknown name exactly like a known one', async () => {
    const { username } = await createDeskUser(server);
    expect(await failSignIn(generateCode('unknown'), 6)).toEqual(await failSignIn(username, 6));
  });

  it('keeps existing sessions', async () => {
    const deskUser = await createDeskUser(server);
    await failSignIn(deskUser.username, 5);
    expect((await deskUser.get('/auth/account')).status).toBe(200);
  });
});
