/** Numbers its keys from 0, in the order in which they come. */
export class Numbering extends Map<string, number> {
  numberOf(key: string): number {
    return this.get(key) ?? this.set(key, this.size).size - 1;
  }
}
