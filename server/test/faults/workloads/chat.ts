import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createImage, createPhotoForm } from '../../support/photos.ts';
import type { RetryingClient } from '../retryingClient.ts';

const PHOTO_INTERVAL = 5;
const POLL_INTERVAL_MS = 100;

/** The manager, the dispatcher and the desk write concurrently, while a reader follows `since`. */
export async function createChatWorkload(client: RetryingClient, company, desk) {
  const photo = await createImage().jpeg().toBuffer();
  const messages = [];
  const receivedIds: string[] = [];
  let since = 0;

  async function sendMessage(author, index: number) {
    const fields = { id: randomUUID(), text: `Message ${index} from ${author.name}` };
    const hasPhoto = index % PHOTO_INTERVAL === 0;
    const { sequence } = await client.post(
      author,
      author === desk ? `/service/messages?companyId=${company.id}` : '/service/messages',
      hasPhoto ? createPhotoForm(photo, fields) : fields,
    );
    messages.push({ ...fields, sequence, userId: author.id, hasPhoto });
  }

  async function receiveMessages() {
    for (let hasMore = true; hasMore;) {
      const page = await client.get(company.manager, `/service/messages?since=${since}`);
      receivedIds.push(...page.items.map(({ id }) => id));
      since = page.items.at(-1)?.sequence ?? since;
      hasMore = page.hasMore;
    }
  }

  const authors = [company.manager, company.dispatcher, desk];
  const workers = [
    ...authors.map((author) => (index: number) => sendMessage(author, index)),
    () => setTimeout(POLL_INTERVAL_MS).then(receiveMessages),
  ];
  return { workers, messages, receivedIds, receiveMessages };
}
