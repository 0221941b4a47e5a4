import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type { SignInResult, User } from '../../src/types/api';
import { databaseUrl, serverDirectory } from './environment';
import { TestApi } from './testApi';

export interface Login {
  username: string;
  password: string;
}

export interface TestAccount extends Login {
  user: User;
  api: TestApi;
}

export function generateLogin(): Login {
  return { username: `user-${randomUUID().slice(0, 8)}`, password: randomUUID() };
}

/** Signs in over the API, for an account that already exists. */
export async function connectAccount({ username, password }: Login): Promise<TestAccount> {
  const { token, user } = await new TestApi().post<SignInResult>('/auth/login', {
    identifier: username,
    password,
  });
  return { username, password, user, api: new TestApi(token) };
}

async function createDeskAccountByCommand(): Promise<TestAccount> {
  const login = generateLogin();
  const options = ['--role', 'desk', '--username', login.username, '--name', 'Desk Administrator'];
  const command = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/createAccount.ts', ...options],
    { cwd: serverDirectory, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  command.child.stdin?.end(login.password);
  await command;
  return connectAccount(login);
}

let deskAdministrator: Promise<TestAccount> | undefined;

/** Creates a desk account, or a manager without a company, as the desk does. */
export async function createAccount(role: 'desk' | 'manager', name: string): Promise<TestAccount> {
  deskAdministrator ??= createDeskAccountByCommand();
  const { api } = await deskAdministrator;
  const login = generateLogin();
  await api.post(role === 'desk' ? '/desk/accounts' : '/desk/managers', { ...login, name });
  return connectAccount(login);
}
