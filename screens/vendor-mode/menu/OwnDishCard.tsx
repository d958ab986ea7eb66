import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo } from 'react';
import { View } from 'react-native';
import type { MenuItem } from '@trundle/shared/api/menu';
import { formatPence } from '@trundle/shared/money';
import AllergenTags from '../../../components/allergens/AllergenTags';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { getSaleBlocker } from '../../../utils/vendor-mode/saleState';

function OwnDishCard({ item }: { item: MenuItem }) {
  const { navigate } = useNavigation();
  const saleBlocker = getSaleBlocker(item);
  return (
    <Card flush className="flex-row items-center pr-1">
      <Tap
        onPress={() => navigate('ItemEditor', { itemId: item.id })}
        className="flex-1 gap-1.5 py-3 pl-4"
      >
        <View>
          <Text variant="strong">{item.name}</Text>
          <Text variant="label" tone="body">
            {[formatPence(item.pricePence), ...item.groups.map(group => group.name)].join(' · ')}
          </Text>
        </View>
        <AllergenTags info={item.allergens} />
        {saleBlocker !== null && (
          <View className="flex-row">
            <Badge label={saleBlocker} tone="chilli" />
          </View>
        )}
      </Tap>
      <IconButton
        bare
        tone="muted"
        icon={CopyPlus}
        label={`Duplicate ${item.name}`}
        onPress={() => navigate('ItemEditor', { sourceItemId: item.id })}
      />
    </Card>
  );
}

export default memo(OwnDishCard);
