export interface TextPart {
  text: string;
  /** An `https:`, `http:`, `mailto:` or `tel:` URL. */
  url?: string;
}

const WEB_ADDRESS = String.raw`\b(?:https?://|www\.)[^\s<>"\u3000-\u303f\uff00-\uffef]+`;
const EMAIL_ADDRESS = String.raw`\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`;
// Not inside a longer token, such as the task code T-270110-02, a decimal or a time.
const PHONE_NUMBER = String.raw`(?<![\w+/-]|\d[.,:])\+?\(?\d(?:[ ()-]{0,2}\d){6,}(?![\w-]|[.,:]\d)`;
const LINK_PATTERN = new RegExp(`(${WEB_ADDRESS})|(${EMAIL_ADDRESS})|${PHONE_NUMBER}`, 'gi');
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d-\d\d-\d{4})(?![\d-])/;

/** Drops the sentence's punctuation. A bracket stays if the address opened it. */
function trimWebAddress(address: string): string {
  return address.replace(address.includes('(') ? /[.,;:!?'’”]+$/ : /[.,;:!?'’”)\]]+$/, '');
}

function parseLink([text, webAddress, emailAddress]: RegExpExecArray): TextPart {
  if (webAddress) {
    const address = trimWebAddress(webAddress);
    const url = address
      .replace(/^www\./i, 'https://$&')
      .replace(/^https?/i, (scheme) => scheme.toLowerCase());
    return { text: address, url };
  }
  if (emailAddress) return { text, url: `mailto:${text}` };
  // The limit for a national number keeps a tracker's 15-digit IMEI plain.
  const dialString = text.replace('(0)', text.startsWith('+') ? '' : '0').replace(/[^\d+]/g, '');
  const maxLength = text.startsWith('+') ? 16 : 13;
  return DATE_PATTERN.test(text) || dialString.length > maxLength
    ? { text }
    : { text, url: `tel:${dialString}` };
}

/** Splits `text` at web addresses, email addresses and phone numbers. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = parseLink(match);
    if (!link.url) continue;
    parts.push({ text: text.slice(offset, match.index) }, link);
    offset = match.index + link.text.length;
  }
  return [...parts, { text: text.slice(offset) }].filter((part) => part.text !== '');
}
