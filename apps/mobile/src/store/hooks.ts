import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from './root-reducer';
import type { Services } from './services';
import type { AppDispatch } from './thunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}
