/** Serializes `value` with its format version, so that a later release can recognize it. */
export function serializeRecord(version: number | string, value: unknown): string {
  return JSON.stringify({ version, value });
}

/** Returns the stored value, or undefined if `text` is missing, corrupt or of another version. */
export function parseRecord<Value>(
  version: number | string,
  text: string | null,
): Value | undefined {
  if (text === null) return undefined;
  try {
    const record = JSON.parse(text) as { version: unknown; value: Value };
    return record.version === version ? record.value : undefined;
  } catch {
    return undefined;
  }
}
