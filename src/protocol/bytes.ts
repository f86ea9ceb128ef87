export const EMPTY_BYTES = new Uint8Array();

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
