import Bike from 'lucide-react-native/icons/bike';
import HeartIcon from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { View } from 'react-native';
import { CUISINE_LABELS, CUISINES } from '@trundle/shared/cuisines';
import Chip from '../../components/Chip';
import { cuisineArt } from '../../theme/cuisineArt';
import type { Filters } from '../../utils/listings';
import ChipRail from './ChipRail';

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
  withFavourites: boolean;
}

function FilterChips({ filters, onChange, withFavourites }: Props) {
  function toggle<Name extends keyof Filters>(name: Name, value: Filters[Name]) {
    const selected = filters[name] === value;
    const onPress = () => onChange({ ...filters, [name]: selected ? undefined : value });
    return { selected, onPress };
  }
  return (
    <ChipRail label="Filters">
      <Chip label="Delivers" icon={Bike} {...toggle('delivers', true)} />
      {withFavourites && (
        <Chip label="Favourites" icon={HeartIcon} {...toggle('favourites', true)} />
      )}
      <View className="h-6 w-px bg-rule-strong" />
      {CUISINES.map(cuisine => (
        <Chip
          key={cuisine}
          label={CUISINE_LABELS[cuisine]}
          icon={cuisineArt([cuisine]).Glyph}
          {...toggle('cuisine', cuisine)}
        />
      ))}
    </ChipRail>
  );
}

export default memo(FilterChips);
