import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ThunkContext } from './createThunkContext';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export type ThunkApi = { dispatch: AppDispatch; getState(): RootState; extra: ThunkContext };
