import { pickPhotos } from '../../support/chatActions';
import { assignAccount, fillField, fillSearch, goOffline, longPressText } from './steps';
import type { ScreenEntry, Step } from './types';

const CHAT = 'Service chat';

/** A closing page regains its network and loses its routes, and would then send the queued message. */
const disableRequests: Step = (page) =>
  page.evaluate(() => {
    XMLHttpRequest.prototype.send = () => undefined;
  });
const QUEUED_MESSAGE = [
  CHAT,
  goOffline,
  fillField('Write', 'It works again.'),
  'Send',
  disableRequests,
];
const pickThreePhotos: Step = async (page) => (await pickPhotos(page, 3)).waitFor();

export const chatEntries: ScreenEntry[] = [
  ...assignAccount('manager', [
    { name: 'chat', steps: [CHAT], hasQuery: true },
    { name: 'chat-attachments', steps: [CHAT, 'Attach'] },
    { name: 'chat-record-choice', steps: [CHAT, 'Attach', 'Task'] },
    { name: 'chat-message-actions', steps: [CHAT, longPressText('Could the driver check')] },
    { name: 'chat-search', steps: [CHAT, 'Search', fillSearch('fuse')] },
    { name: 'chat-search-empty', steps: [CHAT, 'Search'] },
    {
      name: 'chat-draft',
      steps: [
        CHAT,
        longPressText('Could the driver check'),
        'Reply',
        'Attach',
        'Tank',
        /MT-03/,
        fillField('Write', 'Done. This tank also reads too high since Monday.'),
      ],
    },
    { name: 'chat-too-long', steps: [CHAT, fillField('Write', 'Very long. '.repeat(370))] },
    { name: 'chat-removal', steps: [CHAT, longPressText('09:13'), 'Remove'] },
    { name: 'chat-queued', steps: QUEUED_MESSAGE },
    { name: 'chat-queued-deletion', steps: [...QUEUED_MESSAGE, 'Delete'] },
    { name: 'chat-photo-preview', steps: [CHAT, pickThreePhotos] },
    { name: 'chat-photo-discard', steps: [CHAT, pickThreePhotos, 'Close'] },
    {
      name: 'chat-photo-camera-denied',
      steps: [CHAT, pickThreePhotos, 'Take another photo'],
      deniedPermission: 'camera',
    },
    { name: 'chat-photo', steps: [CHAT, /photo/] },
    { name: 'chat-camera-denied', steps: [CHAT, 'Take a photo'], deniedPermission: 'camera' },
  ]),
  ...assignAccount('newManager', [
    { name: 'chat', steps: [CHAT] },
    { name: 'chat-record-choice', steps: [CHAT, 'Ask about a truck'] },
  ]),
  ...assignAccount('answeredManager', [
    { name: 'chat', steps: [CHAT] },
    { name: 'chat-rating', steps: [CHAT, '4 stars'] },
  ]),
];
