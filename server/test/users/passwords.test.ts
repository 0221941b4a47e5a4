import { beforeEach, describe, expect, it } from 'vitest';
import { generateSecret } from '../../src/lib/secrets.ts';
import { createCompany, PASSWORD } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const NEW_PASSWORD = generateSecret();
let company;
beforeEach(async () => {
  company = await createCompany(server);
});

function signIn(user, password: string) {
  return server.createClient().post('/auth/login', { identifier: user.username, password });
}

describe('a reset by a manager', () => {
  const resetPassword = (user) =>
    company.manager.put(`/users/${user.id}/password`, { password: NEW_PASSWORD });

  it('lets a locked user sign in with the new password', async () => {
    for (let attempt = 0; attempt < 5; attempt++) await signIn(company.dispatcher, 'wrong');
    await resetPassword(company.dispatcher);
    expect((await signIn(company.dispatcher, NEW_PASSWORD)).status).toBe(200);
  });

  it('signs the user out', async () => {
    await resetPassword(company.dispatcher);
    expect((await company.dispatcher.get('/auth/account')).status).toBe(401);
  });

  it('is refused for the manager’s own account', async () => {
    expect((await resetPassword(company.manager)).body.code).toBe('own_password');
  });

  it('is refused for another company’s user', async () => {
    expect((await resetPassword((await createCompany(server)).manager)).status).toBe(404);
  });
});

describe('a change by the user', () => {
  const changePassword = (currentPassword = PASSWORD) =>
    company.dispatcher.put('/profile/password', { currentPassword, newPassword: NEW_PASSWORD });

  it('replaces the password', async () => {
    await changePassword();
    expect((await signIn(company.dispatcher, PASSWORD)).status).toBe(401);
    expect((await signIn(company.dispatcher, NEW_PASSWORD)).status).toBe(200);
  });

  it('keeps the current token', async () => {
    await changePassword();
    expect((await company.dispatcher.get('/auth/account')).status).toBe(200);
  });

  it('revokes the other tokens', async () => {
    const { token } = (await signIn(company.dispatcher, PASSWORD)).body;
    await changePassword();
    expect((await server.createClient(token).get('/auth/account')).status).toBe(401);
  });

  it('reports a wrong current password on its field, not as a 401', async () => {
    expect(await changePassword('wrong')).toMatchObject({
      status: 400,
      body: { fieldErrors: { currentPassword: 'That isn’t your current password.' } },
    });
  });

  it('is locked after five wrong current passwords', async () => {
    for (let attempt = 0; attempt < 5; attempt++) await changePassword('wrong');
    expect(await changePassword()).toMatchObject({ status: 429, body: { code: 'account_locked' } });
  });

  it('shares its five tries with sign-in', async () => {
    for (let attempt = 0; attempt < 4; attempt++) await signIn(company.dispatcher, 'wrong');
    await changePassword('wrong');
    expect((await signIn(company.dispatcher, PASSWORD)).status).toBe(429);
  });

  it('accepts only one of two concurrent changes', async () => {
    const responses = await Promise.all([changePassword(), changePassword()]);
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});
