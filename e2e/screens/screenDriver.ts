import { expect, type Locator, type Page, type Request } from '@playwright/test';

import { previewUrl } from '../support/environment';
import type { ScreenEntry, Step } from './catalogue/types';
import { FIXED_TIME, getStorageStatePath } from './settings';

const CONTROL_ROLES = ['button', 'radio', 'tab', 'switch'] as const;
/** Longer than the debounce of a search field. */
const TYPING_IDLE_MS = 500;
const TAP_IDLE_MS = 150;

export function getEntryOptions({ account }: ScreenEntry): { storageState: string | undefined } {
  return { storageState: account && getStorageStatePath(account) };
}

/** Walks to a catalogue entry as a user would, and waits for each step's requests. */
export class ScreenDriver {
  private readonly pendingRequests = new Set<Request>();
  private lastActivityMs = 0;

  constructor(
    readonly page: Page,
    private readonly entry: ScreenEntry,
  ) {
    const endRequest = (request: Request): void => this.ignoreRequest(request);
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', endRequest);
    page.on('requestfailed', endRequest);
  }

  /** Stops waiting for `request`. */
  ignoreRequest(request: Request): void {
    this.pendingRequests.delete(request);
    this.lastActivityMs = Date.now();
  }

  /** `beforeLastStep` runs before the launch if the entry is a start screen. */
  async openEntry(beforeLastStep?: () => Promise<unknown>): Promise<void> {
    const steps = [() => this.launchApp(), ...this.entry.steps];
    for (const [index, step] of steps.entries()) {
      if (index === steps.length - 1) await beforeLastStep?.();
      await this.runStep(step);
    }
  }

  async runStep(step: Step): Promise<void> {
    const isFunction = typeof step === 'function';
    await (isFunction ? step(this.page) : this.getControl(step).click());
    await this.waitUntilIdle(isFunction ? TYPING_IDLE_MS : TAP_IDLE_MS);
  }

  /** Waits until no request has been pending for `idleMs`, and the result is painted. */
  async waitUntilIdle(idleMs = TAP_IDLE_MS): Promise<void> {
    await this.waitForPaint();
    this.lastActivityMs = Date.now();
    const isIdle = (): boolean =>
      this.pendingRequests.size === 0 && Date.now() - this.lastActivityMs >= idleMs;
    await expect.poll(isIdle, { intervals: [50] }).toBe(true);
    await this.waitForPaint();
  }

  private waitForPaint(): Promise<unknown> {
    return this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }

  private async launchApp(): Promise<void> {
    const { deniedPermission } = this.entry;
    await this.page.clock.install({ time: FIXED_TIME });
    await this.page.goto(previewUrl + (deniedPermission ? `&denied=${deniedPermission}` : ''));
    await this.page.getByRole('heading').first().waitFor();
  }

  private getControl(pattern: string | RegExp): Locator {
    // A figure may precede the label, as in "2 Top-ups".
    const name = typeof pattern === 'string' ? new RegExp(`^(\\d+ )?${pattern}\\b`) : pattern;
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name }))
      .reduce((union, locator) => union.or(locator))
      .first();
  }
}
