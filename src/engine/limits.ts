/** The size of one payload or schema, in UTF-8 bytes. */
export const MAX_DOCUMENT_BYTES = 5 * 1024 * 1024;

export const MAX_NESTING_DEPTH = 256;

/** The number of errors kept for one payload and one side. Further errors are only counted. */
export const MAX_ERRORS_PER_SIDE = 200;
