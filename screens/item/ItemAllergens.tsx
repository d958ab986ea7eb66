import { memo } from 'react';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { Vendor } from '@trundle/shared/api/vendors';
import DishWarnings from '../../components/allergens/DishWarnings';
import Card from '../../components/Card';
import { useAppSelector } from '../../hooks/useStore';
import { selectMyAllergens } from '../../store/myAllergens';
import { listDishWarnings } from '../../utils/dishWarnings';
import AllergenList from '../common/AllergenList';
import KitchenStatement from '../common/KitchenStatement';

/** The allergen information that does not depend on the selected options. */
function ItemAllergens({ item, vendor }: { item: MenuItem; vendor: Vendor }) {
  const avoided = useAppSelector(selectMyAllergens);
  const warnings = listDishWarnings(item, avoided).filter(({ severity }) => severity !== 'info');
  return (
    <Card>
      <AllergenList
        title={item.groups.length > 0 ? 'Allergens before your choices' : 'Allergens'}
        info={item.allergens}
      />
      <DishWarnings warnings={warnings} />
      <KitchenStatement vendor={vendor} />
    </Card>
  );
}

export default memo(ItemAllergens);
