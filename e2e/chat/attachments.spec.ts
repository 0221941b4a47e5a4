import type { Tank } from '../../src/types/api';
import { getButton } from '../support/appActions';
import {
  expect,
  getComposer,
  getMessage,
  pickFiles,
  pickPhotos,
  sendText,
  test,
} from '../support/chatActions';
import { addTask, addVehicle } from '../support/dispatchSetup';

test('six of seven photos are previewed, and each is sent as a message', async ({ chat }) => {
  const customer = await chat.openCustomer();

  const preview = await pickPhotos(customer, 7);
  await expect(preview.getByRole('radio')).toHaveCount(6);
  await getButton(preview, 'Send').click();

  await expect.poll(() => chat.desk.getUnreadCount()).toBe(6);
  await expect(getButton(customer, 'Go to the latest message')).toBeHidden();
});

test('the desk opens a captioned photo full screen, zooms and shares it', async ({ chat }) => {
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);
  const preview = await pickPhotos(customer, 1);
  await preview.getByLabel('Add a caption').fill('The red light');
  await getButton(preview, 'Send').click();

  await getButton(getMessage(desk, 'The red light'), 'Open photo').click();
  const viewer = desk.getByRole('dialog', { name: 'Photo' });
  const photo = viewer.getByRole('img', { name: 'Photo from Maria Santos' });
  await expect(photo).toHaveJSProperty('naturalWidth', 300);
  await photo.dblclick({ delay: 30 });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(700);

  const download = desk.waitForEvent('download');
  await getButton(viewer, 'Share').click();
  expect((await download).suggestedFilename()).toBe('photo.jpg');
});

test('a text file named .jpg is refused with a reason', async ({ chat }) => {
  const customer = await chat.openCustomer();

  await pickFiles(customer, [
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a photo') },
  ]);

  await expect(customer.getByRole('alert')).toContainText('couldn’t be opened as a photo');
});

test('a truck is attached from its screen, and the desk sees its live status', async ({
  chat,
  company,
  openApp,
}) => {
  const vehicle = await addVehicle(company, 'HR-8834');
  const [customer, desk] = await Promise.all([openApp(company.manager), chat.openDesk()]);
  await getButton(customer, /^Vehicles/).click();
  await getButton(customer, /HR-8834/).click();

  await getButton(customer, /Ask the service desk/).click();
  await sendText(customer, 'Where is it?');

  const message = getMessage(desk, 'Where is it?');
  await expect(message).toContainText(/HR-8834.*Waiting/);
  await company.manager.api.patch(`/vehicles/${vehicle.id}`, { active: false });
  await expect(message).toContainText('Inactive', { timeout: 20_000 });
  await getButton(message, /HR-8834/).click();
  await expect(desk.getByRole('dialog')).toContainText('Tracker ID');
});

test('each type of record is attached from the composer, and a tap opens it', async ({
  chat,
  company,
  desk,
}) => {
  const vehicle = await addVehicle(company, 'HR-7720');
  const task = await addTask(company, 20);
  const { api } = company.manager;
  await api.post<Tank>('/tanks', {
    code: 'MT-03',
    projectId: task.projectId,
    material: 'M10',
    capacityT: 30,
  });
  await desk.api.patch(`/desk/companies/${company.id}`, { packagePrice: 20 });
  await api.post('/topups', { vehicleId: vehicle.id, months: 12 });
  const customer = await chat.openCustomer();

  for (const [type, title, heading] of [
    ['Vehicle', 'HR-7720', 'HR-7720'],
    ['Task', task.code, 'Riverside Tower'],
    ['Tank', 'MT-03', 'MT-03'],
    ['Top-up', 'HR-7720', 'Top-up'],
  ] as const) {
    await getButton(customer, 'Attach').click();
    await getButton(customer, type).click();
    await getButton(customer.getByRole('dialog'), new RegExp(title)).click();
    await sendText(customer, `About this ${type}`);

    await getButton(getMessage(customer, `About this ${type}`), new RegExp(title)).click();
    await expect(customer.getByRole('heading', { name: heading }).first()).toBeVisible();
    await getButton(customer, 'Back').click();
  }
});

test('a draft sent from a second chat screen is gone from the first', async ({ chat, company }) => {
  const { id } = await addVehicle(company, 'HR-8834');
  await chat.customer.send('This one', { reference: { type: 'vehicle', id } });
  const customer = await chat.openCustomer();
  await getComposer(customer).fill('It is still offline');
  await getButton(customer, /HR-8834/).click();
  await getButton(customer, /Ask the service desk/).click();

  await getButton(customer, 'Send').click();
  await getButton(customer, 'Back').click();
  await getButton(customer, 'Back').click();

  await expect(getComposer(customer)).toHaveValue('');
});
