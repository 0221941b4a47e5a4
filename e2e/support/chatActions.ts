import { expect, type Locator, type Page } from '@playwright/test';

import type { Conversation, NewMessageInput, ServiceMessage } from '../../src/types/api';
import type { TestAccount } from './accounts';
import { getButton } from './appActions';
import type { TestCompany } from './company';
import { test as baseTest } from './fixtures';

/** One account's access to a conversation over the API. */
class ChatClient {
  constructor(
    private readonly account: TestAccount,
    private readonly query = '',
  ) {}

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.account.api.post(`/service/${path}${this.query}`, body);
  }

  send(text: string, fields?: NewMessageInput): Promise<ServiceMessage> {
    return this.post('messages', { text, ...fields });
  }

  /** Sends "Message 1" to "Message `count`", in order. */
  async sendNumbered(count: number): Promise<void> {
    for (let number = 1; number <= count; number += 1) await this.send(`Message ${number}`);
  }

  getConversation(): Promise<Conversation> {
    return this.account.api.get(`/service/conversation${this.query}`);
  }

  async getUnreadCount(): Promise<number> {
    return (await this.getConversation()).unreadCount;
  }

  async markAllRead(): Promise<void> {
    const { lastSequence: sequence } = await this.getConversation();
    await this.account.api.sendRequest('PUT', `/service/read-cursor${this.query}`, { sequence });
  }
}

export async function openServiceChat(page: Page): Promise<Page> {
  await getButton(page, /^Service chat/).click();
  await expect(getComposer(page)).toBeVisible();
  return page;
}

/** Through Customers, since the inbox is shared with other tests and lacks empty conversations. */
export async function openDeskConversation(
  page: Page,
  company: Pick<TestCompany, 'name'>,
): Promise<Page> {
  await getButton(page, /^Customers/).click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(company.name);
  await getButton(page, new RegExp(company.name)).click();
  await getButton(page, /conversation/i).click();
  await expect(getComposer(page)).toBeVisible();
  return page;
}

/** Other tests' customers notify the whole desk, and a banner would cover the header. */
export async function muteDeskNotifications({ api }: TestAccount): Promise<void> {
  for (const type of ['service_message', 'topup_submitted']) {
    await api.sendRequest('PUT', `/notifications/preferences/${type}`, { isEnabled: false });
  }
}

interface Chat {
  customer: ChatClient;
  desk: ChatClient;
  openCustomer: () => Promise<Page>;
  openDesk: (account?: TestAccount) => Promise<Page>;
}

export const test = baseTest.extend<{ chat: Chat }>({
  chat: ({ company, desk, openApp }, provide) =>
    provide({
      customer: new ChatClient(company.manager),
      desk: new ChatClient(desk, `?companyId=${company.id}`),
      openCustomer: async () => openServiceChat(await openApp(company.manager)),
      openDesk: async (account = desk) => {
        await muteDeskNotifications(account);
        return openDeskConversation(await openApp(account), company);
      },
    }),
});

export { expect };

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Write a (message|note)$/ });
}

/** The bubbles that contain `text`, in a quote too. A string must be a whole text of the bubble. */
export function getMessage(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, /^(Send|Add note)$/).click();
  await expect(getComposer(page)).toHaveValue('');
}

export async function chooseMessageAction(message: Locator, action: string): Promise<void> {
  await message.getByRole('group').click({ delay: 600 });
  await getButton(message.page().getByRole('dialog'), action).click();
}

export async function chooseMenuAction(page: Page, action: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), action).click();
}

/** The sheet has a search field only once other tests have added enough desk accounts. */
export async function handOverConversation(page: Page, colleagueName: string): Promise<void> {
  await chooseMenuAction(page, 'Hand over');
  const sheet = page.getByRole('dialog', { name: 'Hand over' });
  await expect(sheet).toBeVisible();
  const search = sheet.getByRole('searchbox');
  if (await search.isVisible()) await search.fill(colleagueName);
  await sheet.getByRole('radio', { name: colleagueName }).click();
}

/** Picks `count` images from the library, and returns the preview. */
export async function pickPhotos(page: Page, count: number): Promise<Locator> {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 200 } });
  await pickFiles(
    page,
    Array.from({ length: count }, (_, index) => ({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer,
    })),
  );
  return page.getByRole('dialog', { name: /^\d photo/ });
}

export async function pickFiles(
  page: Page,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photos').click();
  await (await fileChooser).setFiles(files);
}

/** The texts of the rendered bubbles from top to bottom. Recycling leaves the DOM in any order. */
export function getMessageTexts(page: Page): Promise<string[]> {
  return page
    .getByTestId('message')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((bubble) => (bubble as HTMLElement).innerText),
    );
}

export async function scrollThread(page: Page, distancePx: number): Promise<void> {
  await page.getByTestId('thread').evaluate((list, top) => list.scrollBy({ top }), distancePx);
}
