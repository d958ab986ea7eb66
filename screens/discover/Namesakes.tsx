import X from 'lucide-react-native/icons/x';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { namesakesOffered } from '../../store/namesakes';
import { placeChosen } from '../../store/searchLocation';
import ChipRail from '../common/ChipRail';

/** A shared name gives the largest town. This offers the others, by county. */
export default function Namesakes() {
  const dispatch = useAppDispatch();
  const towns = useAppSelector(state => state.namesakes);
  if (towns.length === 0) return null;
  return (
    <ChipRail label="Other places of this name">
      <Text variant="small">Or did you mean</Text>
      {towns.map(town => (
        <Chip
          key={`${town.lat},${town.lng}`}
          role="button"
          label={town.label}
          onPress={() => dispatch(placeChosen(town))}
        />
      ))}
      <IconButton
        bare
        icon={X}
        tone="muted"
        label="Hide other places"
        onPress={() => dispatch(namesakesOffered([]))}
      />
    </ChipRail>
  );
}
