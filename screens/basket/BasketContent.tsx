import { memo, useEffect, useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { combineAllergens } from '@trundle/shared/allergens';
import Card from '../../components/Card';
import CuisineTile from '../../components/CuisineTile';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import type { CheckedBasket } from '../../hooks/useCheckedBasket';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { sessionChosen } from '../../store/basket';
import { deliveryTerms } from '../../utils/deliveryWords';
import AllergenList from '../common/AllergenList';
import BasketChanges from '../common/BasketChanges';
import CallKitchenButton from '../common/CallKitchenButton';
import KitchenStatement from '../common/KitchenStatement';
import SessionStrip from '../common/SessionStrip';
import StaleMenuBanner from '../common/StaleMenuBanner';
import BasketFooter from './BasketFooter';
import BasketLines from './BasketLines';
import EmptyBasket from './EmptyBasket';
import RemovedLine from './RemovedLine';
import { useLineRemoval } from './useLineRemoval';

function BasketContent({ basket, offer, query }: CheckedBasket) {
  const dispatch = useAppDispatch();
  const { removal, removeLine, undoRemoval } = useLineRemoval(basket);
  const now = useNow();
  const scrollRef = useRef<ScrollView>(null);
  const changeCount = basket?.changes.length;

  useEffect(() => {
    if (changeCount) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [changeCount]);

  if (!basket?.lines.length) {
    return (
      <Screen title="Basket">
        <BasketChanges />
        {removal && (
          <Card flush className="px-4">
            <RemovedLine line={removal.line} onUndo={undoRemoval} />
          </Card>
        )}
        <EmptyBasket vendor={basket?.vendor} />
      </Screen>
    );
  }

  const { vendor, session, lines } = basket;
  return (
    <Screen
      title="Basket"
      scrollRef={scrollRef}
      footer={<BasketFooter basket={basket} now={now} />}
    >
      <StaleMenuBanner query={query} />
      <BasketChanges />
      <View className="flex-row items-center gap-3">
        <CuisineTile cuisines={vendor.cuisines} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {vendor.name}
          </Text>
          <Text variant="small">{deliveryTerms(vendor)}</Text>
        </View>
      </View>
      <SessionStrip
        offer={offer ?? { vendor, sessions: [session] }}
        session={session}
        now={now}
        onChoose={selected => dispatch(sessionChosen(selected))}
      />
      <BasketLines
        basket={basket}
        items={offer?.items}
        removal={removal}
        onRemove={removeLine}
        onUndoRemoval={undoRemoval}
      />
      <Card>
        <AllergenList
          title="Allergens in this order"
          info={combineAllergens(lines.map(line => line.allergens))}
        />
        <KitchenStatement vendor={vendor} />
        <CallKitchenButton phone={vendor.phone} />
      </Card>
    </Screen>
  );
}

export default memo(BasketContent);
