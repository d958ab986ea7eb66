import Screen from '../../components/Screen';

export default function BasketScreen() {
  return <Screen title="Basket">{null}</Screen>;
}
