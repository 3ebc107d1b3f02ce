export type DateValue = {
  /** The date and time as written, in milliseconds since 1970 as if they were UTC. */
  localTime: number;
  /** Minutes ahead of UTC. A value without an offset is UTC. */
  offset: number;
  /** True when the value has digits beyond milliseconds that are not zero. */
  hasSubmilliseconds: boolean;
};

/** Reads and writes the source text of JSON values in one date format. */
export type DateCodec = {
  /** The smallest unit that the format holds, in milliseconds. */
  precision: number;
  hasOffset: boolean;
  /** Returns null unless `valueText` is a real date, spelled exactly as the format says. */
  readDate: (valueText: string) => DateValue | null;
  /** Without `hasOffset`, it ignores the offset. */
  writeDate: (date: DateValue) => string;
};
