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

/** "12.5 m³". */
export function formatVolume(volumeM3: number): string {
  return `${formatNumber(volumeM3)} m³`;
}

/** "4.25 t". */
export function formatTonnes(massT: number): string {
  return `${formatNumber(massT)} t`;
}

/** "$1,200.00", for an ISO 4217 `currency` code. */
export function formatMoney(amount: number, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount);
}

/** "1 truck" or "3 trucks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
