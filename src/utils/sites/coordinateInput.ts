import type { Coordinates } from '../../types/map';
import { extractLinkCoordinates, findLink } from './mapLink';

export type ParsedCoordinates =
  { coordinates: Coordinates; error?: undefined } | { coordinates?: undefined; error: string };

interface Angle {
  /** Degrees, then optional minutes and seconds. */
  parts: string[];
  hemisphere?: string;
}

const FORMAT_ERROR = 'Enter a latitude and a longitude, such as 45.5312, -122.6792.';
const LINK_ERROR =
  'This link has no coordinates that Drumway can read. Open it and copy the coordinates instead.';
const RANGE_ERROR = 'Latitude comes first, from -90 to 90, then longitude, from -180 to 180.';

/** Reduces the text to numbers and hemisphere letters, separated by single spaces. */
function simplifyText(text: string): string {
  const normalizedText = text
    .replace(/[º˚´]/g, ' ')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/\bLAT(ITUDE)?\b/, 'N')
    .replace(/\b(LNG|LON|LONG|LONGITUDE)\b/, 'E');
  // Where no number has a decimal point, a comma between digits is the decimal separator.
  const decimalText = normalizedText.includes('.')
    ? normalizedText
    : normalizedText.replace(/(\d+),(\d+)/g, '$1.$2');
  return decimalText
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[\s°'"‘’“”′,;:=/()[\]+]+/g, ' ')
    .trim();
}

function splitAngles(text: string): [Angle, Angle] | undefined {
  const simplifiedText = simplifyText(text);
  const groups = (
    /^(?<firstLetter>[NSEW]) (?<first>[^NSEW]+) (?<secondLetter>[NSEW]) (?<second>[^NSEW]+)$/.exec(
      simplifiedText,
    ) ??
    /^(?<first>[^NSEW]+) (?<firstLetter>[NSEW]) (?<second>[^NSEW]+) (?<secondLetter>[NSEW])$/.exec(
      simplifiedText,
    )
  )?.groups;
  if (groups?.first && groups.second) {
    const first = { parts: groups.first.split(' '), hemisphere: groups.firstLetter };
    const second = { parts: groups.second.split(' '), hemisphere: groups.secondLetter };
    if (isLongitude(first) === isLongitude(second)) return undefined;
    return isLongitude(first) ? [second, first] : [first, second];
  }

  const parts = simplifiedText.split(' ');
  const partCount = parts.length / 2;
  const hasTwoDegreeSigns = text.match(/[°º˚]/g)?.length === 2;
  if (partCount !== 1 && !(hasTwoDegreeSigns && Number.isInteger(partCount))) return undefined;
  return [{ parts: parts.slice(0, partCount) }, { parts: parts.slice(partCount) }];
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

/** Returns NaN for an invalid angle. Only its last part may have a fraction. */
function toDegrees({ parts, hemisphere }: Angle): number {
  const text = parts.join(' ');
  if (!/^-?\d{1,3}( [0-5]?\d){0,2}(\.\d+)?$/.test(text)) return NaN;
  const magnitude = parts.reduce(
    (sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index,
    0,
  );
  return text.startsWith('-') || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Reads decimal degrees with a point or comma, degrees with minutes and seconds, or a map link. */
export function parseCoordinateInput(input: string): ParsedCoordinates {
  const link = findLink(input);
  const text = link === undefined ? input : extractLinkCoordinates(link);
  if (text === undefined) return { error: LINK_ERROR };

  const [lat = NaN, lng = NaN] = splitAngles(text)?.map(toDegrees) ?? [];
  if (Number.isNaN(lat) || Number.isNaN(lng)) return { error: FORMAT_ERROR };
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return { error: RANGE_ERROR };
  return { coordinates: { lat, lng } };
}

/** Five decimals resolve about one metre. */
export function formatLatLng({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
