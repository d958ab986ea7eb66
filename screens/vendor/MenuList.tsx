import { memo, useMemo } from 'react';
import { View } from 'react-native';
import type { Menu, MenuItem } from '@trundle/shared/api/menu';
import { useValueAfterPaint } from '../../components/useValueAfterPaint';
import type { OfferQuery } from '../../hooks/useOffer';
import { useAppSelector } from '../../hooks/useStore';
import type { Offer } from '../../store/basketRules';
import { selectHideClashes, selectMyAllergens } from '../../store/myAllergens';
import { buildMenuEntries } from '../../utils/menuEntries';
import StaleMenuBanner from '../common/StaleMenuBanner';
import AllergyCard from './AllergyCard';
import DishList from './DishList';
import { CurrentSectionId } from './SectionBar';
import { useMenuScroll } from './useMenuScroll';
import VendorBar from './VendorBar';
import VendorFront from './VendorFront';

interface Props {
  offer: Offer;
  menu: Menu;
  query: OfferQuery;
  sessionId: string | undefined;
  onOpen(item: MenuItem): void;
}

function MenuList({ offer, menu, query, sessionId, onOpen }: Props) {
  const avoided = useValueAfterPaint(useAppSelector(selectMyAllergens));
  const hideClashes = useValueAfterPaint(useAppSelector(selectHideClashes));
  const { entries, anchors, hiddenCount } = useMemo(
    () => buildMenuEntries(menu, hideClashes ? avoided : []),
    [menu, avoided, hideClashes],
  );
  const { listRef, sectionId, isPastTitle, trackScroll, jumpToSection } = useMenuScroll(anchors);

  const header = useMemo(
    () => (
      <View className="gap-3 pb-2">
        <VendorFront offer={offer} sessionId={sessionId} />
        <StaleMenuBanner query={query} />
        <AllergyCard vendor={offer.vendor} hiddenCount={hideClashes ? hiddenCount : undefined} />
      </View>
    ),
    [offer, sessionId, query, hideClashes, hiddenCount],
  );

  return (
    <CurrentSectionId value={sectionId}>
      <VendorBar vendor={offer.vendor} named={isPastTitle} />
      <DishList
        ref={listRef}
        header={header}
        entries={entries}
        anchors={anchors}
        hiddenCount={hiddenCount}
        avoided={avoided}
        onScroll={trackScroll}
        onJump={jumpToSection}
        onOpen={onOpen}
      />
    </CurrentSectionId>
  );
}

export default memo(MenuList);
