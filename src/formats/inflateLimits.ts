/** Deflate expands at most 1,032 times, so one step yields at most about 4 MB. */
export const INFLATE_STEP_BYTES = 4096;

/** A valid stream yields output at least once per block of 64 KB. fflate buffers the remainder. */
export const MAX_INPUT_BYTES_WITHOUT_OUTPUT = 256 * 1024;
