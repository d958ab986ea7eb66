import { useEffect, useEffectEvent, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { Profile } from '@trundle/shared/api/account';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { selectPaymentProblem, selectPaymentStage } from '../../store/payment';
import BasketChanges from '../common/BasketChanges';
import AllergySection from './AllergySection';
import BankCheck from './BankCheck';
import ContactSection from './ContactSection';
import FulfilmentSection from './FulfilmentSection';
import NoteField from './NoteField';
import { obstacleOf, type Obstacle } from './obstacle';
import OrderSummary from './OrderSummary';
import PayBar from './PayBar';
import PaymentSection from './PaymentSection';
import ReadyTimeSection from './ReadyTimeSection';
import { useCheckout } from './useCheckout';

export default function CheckoutForm({ basket, profile }: { basket: Basket; profile?: Profile }) {
  const navigation = useNavigation();
  const checkout = useCheckout(basket, profile);
  const { form, delivery, time, payer } = checkout;
  const busy = useAppSelector(selectPaymentStage) !== 'idle';
  const problem = useAppSelector(selectPaymentProblem);

  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const timePart = useRef<View>(null);
  const allergyPart = useRef<View>(null);

  function reveal(part: View | null) {
    if (page.current)
      part?.measureLayout(page.current, (_, y) =>
        scroller.current?.scrollTo({ y, animated: false }),
      );
  }
  function goTo(where: Obstacle['where']) {
    if (where === 'basket') navigation.goBack();
    else if (where === 'time') reveal(timePart.current);
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }
  const showCause = useEffectEvent(() => {
    const where = obstacleOf(checkout)?.where;
    if (where && where !== 'basket') goTo(where);
  });
  useEffect(() => void (problem && showCause()), [problem]);

  return (
    <Screen
      title="Checkout"
      scrollRef={scroller}
      footer={<PayBar checkout={checkout} goTo={goTo} />}
    >
      <View ref={page} collapsable={false} className="gap-4">
        <BasketChanges title="Check these changes before you pay" />
        <FulfilmentSection form={form} basket={basket} delivery={delivery} />
        <View ref={timePart} collapsable={false}>
          <ReadyTimeSection time={time} fulfilment={delivery.fulfilment} />
        </View>
        <ContactSection form={form} />
        <View ref={allergyPart} collapsable={false}>
          <AllergySection form={form} basket={basket} reveal={reveal} />
        </View>
        <Section title="Your order">
          <OrderSummary checkout={checkout} />
          <NoteField form={form} onDeclared={() => reveal(allergyPart.current)} />
        </Section>
        <PaymentSection payer={payer} />
      </View>
      {/* An edit made now would not reach the order. */}
      {busy && <View style={StyleSheet.absoluteFill} className="bg-paper opacity-60" />}
      {payer.bankVisit && <BankCheck {...payer.bankVisit} />}
    </Screen>
  );
}
