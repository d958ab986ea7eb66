import { LIMITS } from '@trundle/shared/limits';
import { useAppDispatch } from '../../hooks/useStore';
import { radiusChosen } from '../../store/searchLocation';

/** The button that widens the search, or narrows it again. */
export function useRadiusToggle(radiusKm: number) {
  const dispatch = useAppDispatch();
  const widens = radiusKm < LIMITS.wideSearchRadiusKm;
  const other = widens ? LIMITS.wideSearchRadiusKm : LIMITS.searchRadiusKm;
  return {
    widens,
    action: {
      label: `${widens ? 'Widen' : 'Narrow'} to ${other} km`,
      onPress: () => dispatch(radiusChosen(other)),
    },
  };
}
