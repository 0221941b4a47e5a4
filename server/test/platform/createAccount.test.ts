import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { createDeskUser, PASSWORD } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function runCreateAccount(role, username, input) {
  const commandArguments = ['--role', role, '--username', username, '--name', 'Test Name'];
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/cli/createAccount.ts', ...commandArguments],
    {
      input,
      encoding: 'utf8',
      env: { DATABASE_URL: server.databaseUrl },
    },
  );
}

it('creates an account whose password is the line on standard input', async () => {
  runCreateAccount('desk', 'first.desk', `${PASSWORD}\n`);
  const response = await server
    .createClient()
    .post('/auth/login', { identifier: 'first.desk', password: PASSWORD });
  expect(response.body.user).toMatchObject({ role: 'desk', name: 'Test Name' });
});

it('exits with one message for a taken user name', async () => {
  const { username } = await createDeskUser(server);
  expect(runCreateAccount('manager', username, PASSWORD)).toMatchObject({
    status: 1,
    stderr: 'That user name is taken. Choose another.\n',
  });
});
