import { useProfileQuery } from '../store/accountApi';
import { selectSignedIn } from '../store/session';
import { useAppSelector } from './useStore';

/** Undefined for a guest, and until it has loaded. */
export function useProfile() {
  const signedIn = useAppSelector(selectSignedIn);
  return useProfileQuery(undefined, { skip: !signedIn }).currentData;
}
