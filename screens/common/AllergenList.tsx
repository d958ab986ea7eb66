import { View } from 'react-native';
import type { AllergenInfo } from '@trundle/shared/allergens';
import { describeAllergens } from '@trundle/shared/allergenWords';
import AllergenTags from '../../components/allergens/AllergenTags';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectMyAllergens } from '../../store/myAllergens';

interface Props {
  title: string;
  info: AllergenInfo;
  /** Read out whenever it changes. */
  live?: boolean;
}

/** Allergens under a title, with the customer's own picked out. */
export default function AllergenList({ title, info, live }: Props) {
  const avoided = useAppSelector(selectMyAllergens);
  useAnnouncement(live ? `${title}. ${describeAllergens(info)}` : undefined);
  return (
    <View role={live ? 'status' : 'group'} aria-label={title} className="gap-1.5">
      <Text variant="label">{title}</Text>
      <AllergenTags info={info} avoided={avoided} />
    </View>
  );
}
