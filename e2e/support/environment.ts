import path from 'node:path';

import { getDevelopmentDatabaseUrl } from '../../dev/databaseUrl';

export const projectDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(projectDirectory, 'server');

// Checkouts that set different values can run their tests at the same time.
export const apiPort = Number(process.env.E2E_PORT ?? 4300);
export const previewPort = apiPort + 1;
const databaseName = process.env.E2E_DATABASE ?? 'drumway_e2e';

export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const previewUrl = `http://localhost:${previewPort}/?apiUrl=${apiUrl}`;
export const databaseUrl = Object.assign(getDevelopmentDatabaseUrl(), {
  pathname: databaseName,
}).href;
