import { convertToFailure, type Failure } from './failure';

export type LoadState<Value> =
  { status: 'loading' } | { status: 'error'; failure: Failure } | { status: 'ready'; value: Value };

export async function settleLoad<Value>(load: Promise<Value>): Promise<LoadState<Value>> {
  try {
    return { status: 'ready', value: await load };
  } catch (error) {
    return { status: 'error', failure: convertToFailure(error) };
  }
}
