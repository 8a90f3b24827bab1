/** Returns the UTF-8 size of `value` serialized as JSON. */
export function getJsonByteLength(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
