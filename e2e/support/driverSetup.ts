import { expect, type Page } from '@playwright/test';

import type { Trip } from '../../src/types/api';
import { tapButton } from './appActions';
import type { TestCompany } from './company';
import { addTask, addVehicle, type TestVehicle } from './dispatchSetup';

export interface AssignedTrip {
  trip: Trip;
  vehicle: TestVehicle;
  /** Returns the trip as the server has it now. */
  fetchTrip: () => Promise<Trip>;
}

/** Assigns all of a 12 m³ task to HR-2207, a vehicle without a tracker. */
export async function assignTrip(company: TestCompany): Promise<AssignedTrip> {
  const { api } = company.manager;
  const vehicle = await addVehicle(company, 'HR-2207');
  const task = await addTask(company, 12);
  const trip = await api.post<Trip>('/trips', {
    taskId: task.id,
    vehicleId: vehicle.id,
    loadM3: 12,
  });
  return { trip, vehicle, fetchTrip: () => api.get(`/trips/${trip.id}`) };
}

/** Resolves once the stage is in the outbox. */
export async function markStage(page: Page, label: string): Promise<void> {
  await tapButton(page, label);
  await expect(page.getByText(`Marked ${label.toLowerCase()}`)).toBeVisible();
}

export async function skipToStage(page: Page, label: string): Promise<void> {
  await tapButton(page, `Skip to ${label}`);
  await tapButton(page, `Mark ${label.toLowerCase()}`);
  await expect(page.getByText(`Marked ${label.toLowerCase()}`)).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
