import SwitchRow from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { hidingChosen, selectHideClashes } from '../../store/myAllergens';
import { countOf } from '../../utils/countOf';

/** `hiddenCount` is the number of dishes filtered out of the visible menu, if the filter is applied. */
export default function HideClashesRow({ hiddenCount }: { hiddenCount?: number }) {
  const dispatch = useAppDispatch();
  const hideClashes = useAppSelector(selectHideClashes);
  return (
    <SwitchRow
      title="Hide dishes with these"
      detail={
        hiddenCount === undefined
          ? 'Includes “may contain”'
          : `${countOf(hiddenCount, 'dish', 'dishes')} hidden`
      }
      value={hideClashes}
      onChange={value => dispatch(hidingChosen(value))}
    />
  );
}
