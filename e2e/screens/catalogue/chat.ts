import { assignAccount, fillField, fillSearch, goOffline, longPressText } from './steps';
import type { ScreenEntry } from './types';

const CHAT = 'Service chat';

export const chatEntries: ScreenEntry[] = [
  ...assignAccount('manager', [
    { name: 'chat', steps: [CHAT], hasQuery: true },
    { name: 'chat-attachments', steps: [CHAT, 'Attach'] },
    { name: 'chat-record-choice', steps: [CHAT, 'Attach', 'Task'] },
    { name: 'chat-message-actions', steps: [CHAT, longPressText('Could the driver check')] },
    { name: 'chat-search', steps: [CHAT, 'Search', fillSearch('fuse')] },
    {
      name: 'chat-queued',
      steps: [CHAT, goOffline, fillField('Write', 'It works again.'), 'Send'],
    },
    { name: 'chat-photo', steps: [CHAT, /photo/] },
    { name: 'chat-camera-denied', steps: [CHAT, 'Take a photo'], deniedPermission: 'camera' },
  ]),
  { name: 'chat', account: 'newManager', steps: [CHAT] },
  ...assignAccount('answeredManager', [
    { name: 'chat', steps: [CHAT] },
    { name: 'chat-rating', steps: [CHAT, '4 stars'] },
  ]),
];
