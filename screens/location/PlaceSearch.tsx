import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { Place } from '@trundle/shared/api/geocode';
import { FIELDS } from '@trundle/shared/fields';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/forms/FormField';
import { usePosition } from '../../hooks/usePosition';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { useLazyGeocodeQuery } from '../../store/geocodeApi';
import { namesakesOffered } from '../../store/namesakes';
import { placeChosen } from '../../store/searchLocation';

function getNotFoundHint(query: string | undefined, canLocate: boolean) {
  if (!FIELDS.postcode(query).value) return 'Check the spelling, or try a postcode.';
  const alternative = canLocate ? 'Try the town, or use your location.' : 'Try the town instead.';
  return `That postcode may be new, or in Northern Ireland. ${alternative}`;
}

interface Props {
  autoFocus?: boolean;
  onChosen?(): void;
}

/** Saves the search location, from a postcode, a town or the device's position. */
export default function PlaceSearch({ autoFocus, onChosen }: Props) {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { q: '' } });
  const [geocode, { originalArgs }] = useLazyGeocodeQuery();

  function choosePlace(place: Place, otherMatches: Place[] = []) {
    dispatch(placeChosen(place));
    dispatch(namesakesOffered(otherMatches));
    onChosen?.();
  }

  const position = usePosition(point => choosePlace({ ...point, label: 'Your location' }));
  const { submit, busy, failure } = useSubmit(form, async query => {
    const found = await geocode({ query }).unwrap();
    choosePlace(found, found.others);
  });
  const notFoundHint = getNotFoundHint(originalArgs?.query.q, !position.denied);

  return (
    <View className="gap-3">
      <FormField
        control={form.control}
        name="q"
        rule={FIELDS.place}
        label="Postcode or town"
        placeholder="M1 1AE or Bristol"
        autoComplete="postal-code"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        onSubmitEditing={submit}
      />
      {failure && (
        <Banner
          tone="chilli"
          title={failure.message}
          detail={failure.code === 'not_found' ? notFoundHint : undefined}
        />
      )}
      <Button label="Find food" busy={busy} onPress={submit} />
      {!position.denied && (
        <Button
          label="Use my location"
          icon={LocateFixed}
          look="secondary"
          busy={position.locating}
          onPress={position.requestPosition}
        />
      )}
      {!!position.errorMessage && <Banner tone="amber" title={position.errorMessage} />}
    </View>
  );
}
