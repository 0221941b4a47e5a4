const formatters = new Map<number, Intl.NumberFormat>();

/** "1,204.5": grouped, without trailing zeros. */
export function formatNumber(value: number, maximumFractionDigits = 2): string {
  let formatter = formatters.get(maximumFractionDigits);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', { maximumFractionDigits });
    formatters.set(maximumFractionDigits, formatter);
  }
  return formatter.format(value).replace(/^-0$/, '0');
}

/** "1,204.0": with exactly `decimalPlaces` decimals, so that a column of figures aligns. */
export function formatFixedNumber(value: number, decimalPlaces: number): string {
  const [integerPart, fraction = ''] = formatNumber(value, decimalPlaces).split('.');
  return `${integerPart}.${fraction.padEnd(decimalPlaces, '0')}`;
}

/** "12.5 m³", with a no-break space so that a line never ends before the unit. */
export function formatVolume(volumeM3: number): string {
  return `${formatNumber(volumeM3)}\u00a0m³`;
}

/** "12 of 20 m³". */
export function formatVolumeProgress(volumeM3: number, totalM3: number): string {
  return `${formatNumber(volumeM3)} of ${formatVolume(totalM3)}`;
}

/** "4.25 t". */
export function formatTonnes(massT: number): string {
  return `${formatNumber(massT)} t`;
}

/** "5.4 km". */
export function formatDistance(distanceM: number): string {
  return `${formatNumber(distanceM / 1_000, 1)} km`;
}

/** "$1,200.00", for an ISO 4217 `currency` code. */
export function formatMoney(amount: number, currency: string): string {
  // A currency without minor units, such as JPY, would otherwise round a fractional amount.
  const digits = Number.isInteger(amount) ? {} : { minimumFractionDigits: 2 };
  return new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits }).format(amount);
}

/** "1 truck" or "3 trucks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
