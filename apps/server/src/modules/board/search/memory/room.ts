/** The array itself if it has this length, or else a copy with room to spare, in whole blocks of 32. */
export function withRoom(values: Int32Array<ArrayBuffer>, length: number) {
  if (length <= values.length) return values;
  const longer = new Int32Array(Math.ceil((length * 1.25) / 32) * 32);
  longer.set(values);
  return longer;
}
