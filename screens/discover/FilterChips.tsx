import Bike from 'lucide-react-native/icons/bike';
import { memo } from 'react';
import { View } from 'react-native';
import { CUISINE_LABELS, CUISINES } from '@trundle/shared/cuisines';
import { cuisineArt } from '../../theme/cuisineArt';
import type { Filters } from '../../utils/listings';
import ChipRail from '../common/ChipRail';
import FilterChip from './FilterChip';

interface Props {
  filters: Filters;
  onChange(changes: Filters): void;
  withFavourites: boolean;
}

function FilterChips({ filters, onChange, withFavourites }: Props) {
  return (
    <ChipRail label="Filters">
      <FilterChip
        label="Delivers"
        icon={Bike}
        name="delivers"
        value={true}
        selected={!!filters.delivers}
        onChange={onChange}
      />
      {withFavourites && (
        <FilterChip
          label="Favourites"
          name="favourites"
          value={true}
          selected={!!filters.favourites}
          onChange={onChange}
        />
      )}
      <View className="h-6 w-px bg-rule-strong" />
      {CUISINES.map(cuisine => (
        <FilterChip
          key={cuisine}
          label={CUISINE_LABELS[cuisine]}
          icon={cuisineArt([cuisine]).Glyph}
          name="cuisine"
          value={cuisine}
          selected={filters.cuisine === cuisine}
          onChange={onChange}
        />
      ))}
    </ChipRail>
  );
}

export default memo(FilterChips);
