export function containsLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function extractDigits(phone: string): string {
  return phone.normalize('NFKC').replace(/\D/g, '');
}

/** A user name contains a letter and ignores case. Anything else is a phone number, compared by digits. */
export function normalizeIdentifier(identifier: string): string {
  return containsLetter(identifier)
    ? identifier.normalize('NFKC').trim().toLowerCase()
    : extractDigits(identifier);
}
