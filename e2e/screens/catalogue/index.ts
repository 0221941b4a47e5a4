import { chatEntries } from './chat';
import { deskEntries } from './desk';
import { dispatchEntries } from './dispatch';
import { driverEntries } from './driver';
import { firstUseEntries } from './firstUse';
import { managerEntries } from './manager';
import type { ScreenEntry } from './types';

export const catalogue: ScreenEntry[] = [
  ...dispatchEntries,
  ...managerEntries,
  ...chatEntries,
  ...deskEntries,
  ...driverEntries,
  ...firstUseEntries,
];

export function getEntryPath({ account, name }: ScreenEntry): string {
  return `${account ?? 'signedOut'}/${name}`;
}
