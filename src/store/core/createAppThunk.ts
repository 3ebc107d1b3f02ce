import { type AsyncThunk, createAsyncThunk } from '@reduxjs/toolkit';
import { convertToFailure, type Failure, FailureError } from '../../models/failure';
import type { ThunkContext } from './createThunkContext';
import type { AppDispatch, RootState, ThunkApi } from './types';

type ThunkConfig = {
  state: RootState;
  dispatch: AppDispatch;
  extra: ThunkContext;
  rejectValue: Failure;
};

/** `unwrap()` resolves to the result or rejects with a Failure. */
type AppAsyncThunk<Result, Argument> = AsyncThunk<Result, Argument, ThunkConfig>;

type ThunkBody<Result, Argument> = (argument: Argument, api: ThunkApi) => Promise<Result>;

/** Converts a thrown error to a Failure. Any number of calls may run at once. */
export function createAppThunk<Result, Argument = void>(
  typePrefix: string,
  runBody: ThunkBody<Result, Argument>,
): AppAsyncThunk<Result, Argument> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(typePrefix, (argument, api) =>
    runBody(argument, api).catch(error => api.rejectWithValue(convertToFailure(error))),
  );
}

/** Compares by value, because each tap builds its lists and options anew. */
function areArgumentsEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** For a user's action. While one runs, an equal call, such as a second tap, is `cancelled`. */
export function createActionThunk<Result, Argument = void>(
  typePrefix: string,
  runBody: ThunkBody<Result, Argument>,
): AppAsyncThunk<Result, Argument> {
  return createAppThunk(typePrefix, async (argument: Argument, api) => {
    const { runningActions } = api.extra;
    const isRunning = Array.from(runningActions).some(
      action => action.typePrefix === typePrefix && areArgumentsEqual(action.argument, argument),
    );
    if (isRunning) {
      throw new FailureError({ code: 'cancelled' });
    }
    const action = { typePrefix, argument };
    runningActions.add(action);
    try {
      return await runBody(argument, api);
    } finally {
      runningActions.delete(action);
    }
  });
}

/** For a thunk that awaits another: `unwrap()` rejects with a Failure, which is not an Error. */
export function rethrowFailure(failure: Failure): never {
  throw new FailureError(failure);
}
