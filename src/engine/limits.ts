export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The size of one payload or schema, in UTF-8 bytes. */
export const MAX_DOCUMENT_BYTES = 5 * BYTES_PER_MEGABYTE;

/** The size of one API description as JSON, in UTF-8 bytes. */
export const MAX_DESCRIPTION_BYTES = 50 * BYTES_PER_MEGABYTE;

export const DOCUMENT_LIMIT_LABEL = `${MAX_DOCUMENT_BYTES / BYTES_PER_MEGABYTE} MB`;

export const MAX_NESTING_DEPTH = 256;

/** The number of errors kept for one payload and one side. Further errors are only counted. */
export const MAX_ERRORS_PER_SIDE = 200;
