/** An object that is used as a map has a cause for each of its keys, so a bound is unavoidable. */
export const MAX_CAUSES_PER_PAYLOAD = 1000;

/** In UTF-16 code units. A key can have megabytes, and one query reads up to 1,000 causes. */
export const MAX_PATTERN_LENGTH = 2000;
