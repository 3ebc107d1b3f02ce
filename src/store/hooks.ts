import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, RootState } from './core/types';
import type { AppStore } from './createAppStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
