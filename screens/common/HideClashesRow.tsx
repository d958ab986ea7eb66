import SwitchRow from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { hidingChosen, selectHideClashes } from '../../store/myAllergens';
import { countOf } from '../../utils/countOf';

/** `hidden` is how many dishes this hides on the menu in view, if there is one. */
export default function HideClashesRow({ hidden }: { hidden?: number }) {
  const dispatch = useAppDispatch();
  const hiding = useAppSelector(selectHideClashes);
  return (
    <SwitchRow
      title="Hide dishes with these"
      detail={
        hiding && hidden !== undefined
          ? `${countOf(hidden, 'dish', 'dishes')} hidden`
          : 'Includes “may contain”'
      }
      value={hiding}
      onChange={value => dispatch(hidingChosen(value))}
    />
  );
}
