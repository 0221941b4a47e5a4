import path from 'node:path';

import { projectDirectory } from '../support/environment';
import type { AccountName } from './catalogue/types';

/** A weekday morning, when the service desk is open. */
export const FIXED_TIME = '2027-01-12T09:41:00Z';

export const OUTPUT_DIRECTORY = path.join(projectDirectory, 'test-results/screens');
export const SCREENSHOT_DIRECTORY = path.join(projectDirectory, 'screenshots');

export function getStorageStatePath(account: AccountName): string {
  return path.join(OUTPUT_DIRECTORY, `${account}.json`);
}
