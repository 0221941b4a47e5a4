import type { Page } from '@playwright/test';

import type { JsonReviver } from './interception';

const LONG_NAME_SUFFIX = '-Featherstonehaugh de la Cruz International';
const LONG_SUFFIXES: Record<string, string> = {
  name: LONG_NAME_SUFFIX,
  companyName: LONG_NAME_SUFFIX,
  userName: LONG_NAME_SUFFIX,
  driverName: LONG_NAME_SUFFIX,
  plantName: LONG_NAME_SUFFIX,
  projectName: LONG_NAME_SUFFIX,
  customer: ' and Partners Civil Engineering Joint Venture',
  pourPart: ', north wing transfer beams, grid lines A to F',
  material: ' with retarder for winter work',
  grade: '/37 XC4 XF1 S4',
  plate: '-TRAILER 42',
};

export const lengthenNames: JsonReviver = (key, value) =>
  typeof value === 'string' && value ? value + (LONG_SUFFIXES[key] ?? '') : value;

/** True if a lengthened name is in the viewport: in the topmost overlay, or else on the screen. */
export function isLongNameVisible(page: Page): Promise<boolean> {
  return page.evaluate((suffixes) => {
    const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    return [...scope.querySelectorAll('[dir=auto], input')].some((element) => {
      const text = element instanceof HTMLInputElement ? element.value : element.textContent;
      const { top, bottom } = element.getBoundingClientRect();
      return bottom > 0 && top < innerHeight && suffixes.some((suffix) => text.includes(suffix));
    });
  }, Object.values(LONG_SUFFIXES));
}
