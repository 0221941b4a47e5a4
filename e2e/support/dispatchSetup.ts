import { expect, type Locator, type Page } from '@playwright/test';

import type { Project, Task, Vehicle } from '../../src/types/api';
import type { TestAccount } from './accounts';
import type { TestCompany } from './company';

export const SITE_COORDINATES = { lat: 51.95, lng: 4.45 };

export interface TestVehicle extends Vehicle {
  driverAccount: TestAccount;
}

/** Adds a 12 m³ vehicle at the company's plant, with its own driver. */
export async function addVehicle(
  company: TestCompany,
  plate: string,
  fields: object = {},
): Promise<TestVehicle> {
  const driverAccount = await company.addUser('driver', `Driver ${plate.slice(-4)}`);
  const vehicle = await company.manager.api.post<Vehicle>('/vehicles', {
    plate,
    capacityM3: 12,
    plantId: company.plant.id,
    driverId: driverAccount.user.id,
    ...fields,
  });
  return { ...vehicle, driverAccount };
}

/** Adds a C30 task for a new project, Riverside Tower, that is required now. */
export async function addTask({ manager, plant }: TestCompany, orderedM3: number): Promise<Task> {
  const project = await manager.api.post<Project>('/projects', {
    name: 'Riverside Tower',
    customer: 'Alder & Stone',
    siteLat: SITE_COORDINATES.lat,
    siteLng: SITE_COORDINATES.lng,
  });
  return manager.api.post('/tasks', {
    projectId: project.id,
    plantId: plant.id,
    grade: 'C30',
    pourPart: 'Level 4 slab',
    orderedM3,
    slumpMm: 160,
    requiredAt: new Date(),
  });
}

export async function openBoard(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Dispatch board/ }).click();
  await expect(page.getByRole('heading', { name: 'Dispatch board' })).toBeVisible();
}

export function getBoardColumn(page: Page, title: string): Locator {
  return page.getByRole('group', { name: title, exact: true });
}

/** Opens the New trip sheet for the most urgent task, and returns the sheet. */
export async function openNewTrip(page: Page): Promise<Locator> {
  await getBoardColumn(page, 'Tasks that need a truck')
    .getByRole('button', { name: /to send/ })
    .first()
    .click();
  return page.getByRole('dialog', { name: 'New trip' });
}
