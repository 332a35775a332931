/** Distinct strings in order of first use. A workbook refers to its texts, fonts, fills and formats by index. */
export interface ValueTable {
  values: readonly string[];
  /** Appends `value` if it is new. */
  getIndex: (value: string) => number;
}

export function createValueTable(...initialValues: string[]): ValueTable {
  const values = [...initialValues];
  const indexByValue = new Map(values.map((value, index) => [value, index]));
  return {
    values,
    getIndex(value) {
      let index = indexByValue.get(value);
      if (index === undefined) {
        index = values.length;
        values.push(value);
        indexByValue.set(value, index);
      }
      return index;
    },
  };
}
