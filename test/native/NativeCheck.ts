/** A check fails when `run` throws or rejects. */
export type NativeCheck = { title: string; run(): unknown };
