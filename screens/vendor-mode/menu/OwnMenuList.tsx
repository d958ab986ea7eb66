import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { memo } from 'react';
import type { Menu } from '@trundle/shared/api/menu';
import List from '../../../components/List';
import Notice from '../../../components/Notice';
import StaleBanner from '../../common/StaleBanner';
import OwnDishCard from './OwnDishCard';
import SectionHeading from './SectionHeading';

interface Props {
  menu: Menu;
  refreshError: { message?: string } | undefined;
  onEditSection(sectionId: string): void;
}

function OwnMenuList({ menu, refreshError, onEditSection }: Props) {
  return (
    <List
      data={menu.sections.flatMap(section => [section, ...section.items])}
      keyExtractor={entry => entry.id}
      getItemType={entry => ('items' in entry ? 'section' : 'dish')}
      renderItem={({ item: entry }) =>
        'items' in entry ? (
          <SectionHeading section={entry} onEdit={onEditSection} />
        ) : (
          <OwnDishCard item={entry} />
        )
      }
      ListHeaderComponent={<StaleBanner error={refreshError} hasCachedData className="pb-2" />}
      ListEmptyComponent={
        <Notice
          icon={UtensilsCrossed}
          title="What's cooking?"
          hint="Add your first dish, with its price and allergens."
        />
      }
    />
  );
}

export default memo(OwnMenuList);
