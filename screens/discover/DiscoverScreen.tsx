import Screen from '../../components/Screen';

export default function DiscoverScreen() {
  return <Screen title="Discover">{null}</Screen>;
}
