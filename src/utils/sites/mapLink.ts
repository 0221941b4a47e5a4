const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}, *${NUMBER}`;

// Other providers put the longitude first or use an offset datum, so their links are not read.
const SUPPORTED_LINK =
  /^geo:|^https?:\/\/([\w-]+\.)*(google\.[a-z.]+|maps\.apple\.com|openstreetmap\.org|osm\.org|waze\.com|bing\.com)[/?#]/i;

/** In order of precedence: a link's marked point comes before the centre of its view. */
const POINT_PATTERNS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:ll=|to=ll\\.)${PAIR}`,
  // The centre of a route's view is not its destination, and geo:0,0 stands for "no point".
  `^(?!.*/dir/).*/@${PAIR}`,
  `^geo:(?!0,0\\?)${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
].map((source) => new RegExp(source, 'i'));

export function findLink(text: string): string | undefined {
  return /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0];
}

/** Returns the point of a map link as "latitude longitude", or undefined when it has none. */
export function extractLinkCoordinates(link: string): string | undefined {
  if (!SUPPORTED_LINK.test(link)) return undefined;
  const decodedLink = link
    .replace(/%2C/gi, ',')
    .replace(/%7E/gi, '~')
    .replace(/%20|\+/g, ' ');
  const match = POINT_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match?.slice(1).join(' ');
}
