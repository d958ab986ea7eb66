import type { SavedPitch } from '@trundle/shared/api/trader';

export const getPitchRowProps = ({ placeLabel, postcode }: SavedPitch) => ({
  title: placeLabel,
  detail: postcode ?? 'Placed by your location',
});
