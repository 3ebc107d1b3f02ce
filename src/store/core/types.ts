import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { rootReducer } from '../state/rootReducer';
import type { ThunkContext } from './createThunkContext';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export type ThunkApi = { dispatch: AppDispatch; getState(): RootState; extra: ThunkContext };
