/** Raise it with any change to a stored shape, and migrate older values in `decodeStoredValue`. */
const FORMAT_VERSION = 1;

interface StoredEnvelope<Value> {
  formatVersion: number;
  value: Value;
}

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function decodeStoredValue<Value>(text: string): Value {
  const { formatVersion, value } = JSON.parse(text) as StoredEnvelope<Value>;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Stored formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}`);
  }
  return value;
}
