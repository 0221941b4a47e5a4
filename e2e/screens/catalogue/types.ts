import type { Page } from '@playwright/test';

/**
 * `newManager` and `newDriver` belong to a company without trucks, tasks or tanks. `answeredManager`
 * and `waitingDriver` belong to one with a single truck and a resolved conversation, as does
 * `tankOperator`, a driver with the tank permission whose tank last reported hours ago.
 * `incidentManager` and `incidentDriver` have a cancelled trip to review and no free truck.
 */
export type AccountName =
  | 'manager'
  | 'dispatcher'
  | 'driver'
  | 'desk'
  | 'managerWithoutCompany'
  | 'newManager'
  | 'newDriver'
  | 'answeredManager'
  | 'waitingDriver'
  | 'tankOperator'
  | 'incidentManager'
  | 'incidentDriver';

/** A string taps the first control whose name starts with it; a RegExp, the first that matches. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface FormScenario {
  submitLabel: string;
  /** A text field to edit, and the value that leaves the form valid if it was valid before. */
  edit: [label: string, value: string];
  /** True when `edit` is enough to submit the form, which adds the saving and save-error states. */
  isSubmittable?: boolean;
}

export interface ScreenEntry {
  name: string;
  /** Signed out if omitted. */
  account?: AccountName;
  /** From the account's start screen. A step must not change the server's data. */
  steps: Step[];
  /** The last step starts a query, which adds the loading, slow and error states. */
  hasQuery?: boolean;
  /** Adds the empty state, by removing the items of each response. */
  canBeEmpty?: boolean;
  /** Adds the no-matches state. */
  hasSearch?: boolean;
  form?: FormScenario;
  deniedPermission?: 'camera' | 'notifications';
}
