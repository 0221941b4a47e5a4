import type { Page } from '@playwright/test';
import { addMonths, format, parseISO } from 'date-fns';

import type { Vehicle } from '../src/types/api';
import type { TestAccount } from './support/accounts';
import { tapButton } from './support/appActions';
import type { TestCompany } from './support/company';
import { addVehicle } from './support/dispatchSetup';
import { expect, test } from './support/fixtures';

// Prices and the desk's queue are shared by all tests, so none sets a default price, and each
// finds its order by its company's name.

async function addPricedVehicle(company: TestCompany, desk: TestAccount) {
  await desk.api.patch(`/desk/companies/${company.id}`, { packagePrice: 19.5 });
  return addVehicle(company, 'HR-2207');
}

async function openOrderForm(page: Page) {
  await tapButton(page, 'Top-up');
  await tapButton(page, 'New top-up');
  await tapButton(page, /^Truck:/);
  await page.getByRole('radio', { name: 'HR-2207' }).click();
}

async function searchDeskList(page: Page, listName: RegExp, company: TestCompany) {
  await tapButton(page, listName);
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill(company.name);
}

async function openDeskQueue(page: Page, company: TestCompany) {
  await searchDeskList(page, /Top-ups/, company);
  await expect(page.getByRole('button', { name: /^Mark paid/ })).toHaveCount(1);
}

test('a 12-month top-up that the desk marks paid extends the expiry by 12 months', async ({
  company,
  desk,
  openApp,
}) => {
  const vehicle = await addPricedVehicle(company, desk);
  const expectedExpiry = addMonths(parseISO(vehicle.serviceExpiry), 12);
  const page = await openApp(company.manager);
  await openOrderForm(page);
  await page.getByRole('radio', { name: '12 months, $234.00' }).click();
  await expect(page.getByText(format(expectedExpiry, 'd MMM yyyy'))).toBeVisible();
  await tapButton(page, 'Submit order');
  await expect(page.getByRole('heading', { name: 'How to pay' })).toBeVisible();

  const deskPage = await openApp(desk);
  await openDeskQueue(deskPage, company);
  await tapButton(deskPage, /^Mark paid/);
  await expect(deskPage.getByRole('alertdialog')).toContainText(
    new RegExp(`\\$234\\.00.*${company.name}.*HR-2207`, 's'),
  );
  await tapButton(deskPage, 'Mark paid');

  await expect(page.getByText('Service extended')).toBeVisible();
  const { serviceExpiry } = await company.manager.api.get<Vehicle>(`/vehicles/${vehicle.id}`);
  expect(serviceExpiry).toBe(format(expectedExpiry, 'yyyy-MM-dd'));
});

test('a rejected order shows its reason from the truck’s history', async ({
  company,
  desk,
  openApp,
}) => {
  const vehicle = await addPricedVehicle(company, desk);
  await company.manager.api.post('/topups', { vehicleId: vehicle.id, months: 3 });
  const deskPage = await openApp(desk);
  await openDeskQueue(deskPage, company);

  await tapButton(deskPage, /^Reject TU/);
  await deskPage.getByLabel('Reason').fill('No payment after 30 days');
  await tapButton(deskPage, 'Reject order');
  await expect(deskPage.getByText('Order rejected')).toBeVisible();

  const page = await openApp(company.manager);
  await tapButton(page, 'Vehicles');
  await tapButton(page, /^HR-2207/);
  await tapButton(page, /^3 months.*Rejected/);
  await expect(page.getByText('No payment after 30 days')).toBeVisible();
});

test('the order form offers packages as soon as the desk sets a price', async ({
  company,
  desk,
  openApp,
}) => {
  await addVehicle(company, 'HR-2207');
  const page = await openApp(company.manager);
  await openOrderForm(page);
  await expect(page.getByText('No price is set yet')).toBeVisible();

  const deskPage = await openApp(desk);
  await searchDeskList(deskPage, /^Customers/, company);
  await tapButton(deskPage, new RegExp(company.name));
  await tapButton(deskPage, /Monthly price/);
  await deskPage.getByLabel('Price per truck and month').fill('19,99');
  await tapButton(deskPage, 'Save price');

  await expect(page.getByRole('radio', { name: '3 months, $59.97' })).toBeVisible();
});

test('an order shows the desk’s payment instructions', async ({ company, desk, openApp }) => {
  await addPricedVehicle(company, desk);
  const deskPage = await openApp(desk);
  await tapButton(deskPage, 'Settings');
  await tapButton(deskPage, /Prices/);
  await deskPage.getByLabel('Payment instructions').fill('Transfer to Example Bank');
  await tapButton(deskPage, 'Save prices');
  await expect(deskPage.getByText('Prices saved')).toBeVisible();

  const page = await openApp(company.manager);
  await openOrderForm(page);
  await tapButton(page, 'Submit order');

  await expect(page.getByText('Transfer to Example Bank')).toBeVisible();
});
