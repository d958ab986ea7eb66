import { useDispatch, useSelector } from 'react-redux';
import type { Store } from '../store/createStore';
import type { RootState } from '../store/slices';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
