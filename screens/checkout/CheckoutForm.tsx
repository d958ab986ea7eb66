import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@trundle/shared/api/account';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { selectPaymentProblem, selectPaymentStage } from '../../store/payment';
import BasketChanges from '../common/BasketChanges';
import AllergySection from './AllergySection';
import BankCheck from './BankCheck';
import { getCheckoutBlocker } from './checkoutBlocker';
import ContactSection from './ContactSection';
import FulfilmentSection from './FulfilmentSection';
import NoteField from './NoteField';
import OrderSummary from './OrderSummary';
import PayBar from './PayBar';
import PaymentSection from './PaymentSection';
import ReadyTimeSection from './ReadyTimeSection';
import { useCheckout } from './useCheckout';
import { useScrollToView } from './useScrollToView';

export default function CheckoutForm({ basket, profile }: { basket: Basket; profile?: Profile }) {
  const navigation = useNavigation();
  const checkout = useCheckout(basket, profile);
  const { form, delivery, readyTime, payer } = checkout;
  const isPaying = useAppSelector(selectPaymentStage) !== 'idle';
  const paymentError = useAppSelector(selectPaymentProblem);
  const blocker = isPaying ? null : getCheckoutBlocker(checkout);
  const blockerSection = blocker?.section;

  const { scrollRef, contentRef, scrollToView } = useScrollToView();
  const deliveryStatusRef = useRef<View>(null);
  const readyTimeRef = useRef<View>(null);
  const allergyRef = useRef<View>(null);
  const scrollToAllergies = useCallback(() => scrollToView(allergyRef.current), [scrollToView]);

  function scrollToBlocker() {
    if (blockerSection === 'changes') scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (blockerSection === 'delivery') scrollToView(deliveryStatusRef.current);
    if (blockerSection === 'readyTime') scrollToView(readyTimeRef.current);
  }

  // `blockerSection` is a dependency because slots are refetched after the error is set.
  const onPaymentError = useEffectEvent(scrollToBlocker);
  useEffect(() => {
    if (paymentError) onPaymentError();
  }, [paymentError, blockerSection]);

  const onBlockerPress = blocker?.opensBasket ? navigation.goBack : scrollToBlocker;
  return (
    <Screen
      title="Checkout"
      scrollRef={scrollRef}
      footer={<PayBar checkout={checkout} blocker={blocker} onBlockerPress={onBlockerPress} />}
    >
      <View
        ref={contentRef}
        collapsable={false}
        accessibilityElementsHidden={isPaying}
        importantForAccessibility={isPaying ? 'no-hide-descendants' : 'auto'}
        className="gap-4"
      >
        <BasketChanges title="Check these changes before you pay" />
        <FulfilmentSection
          form={form}
          basket={basket}
          delivery={delivery}
          statusRef={deliveryStatusRef}
        />
        <View ref={readyTimeRef} collapsable={false}>
          <ReadyTimeSection readyTime={readyTime} fulfilment={delivery.fulfilment} />
        </View>
        <ContactSection form={form} />
        <View ref={allergyRef} collapsable={false}>
          <AllergySection form={form} basket={basket} scrollToView={scrollToView} />
        </View>
        <Section title="Your order">
          <OrderSummary form={form} basket={basket} fulfilment={delivery.fulfilment} />
          <NoteField form={form} scrollToView={scrollToView} onDeclared={scrollToAllergies} />
        </Section>
        <PaymentSection payer={payer} />
      </View>
      {/* Blocks edits, which would not reach the order that is being paid for. */}
      {isPaying && <View style={StyleSheet.absoluteFill} className="bg-paper opacity-60" />}
      {payer.bankVisit && <BankCheck {...payer.bankVisit} />}
    </Screen>
  );
}
