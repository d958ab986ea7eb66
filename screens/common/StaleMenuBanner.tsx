import Banner from '../../components/Banner';
import type { OfferQuery } from '../../hooks/useOffer';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import OfflineBanner from './OfflineBanner';

const DETAIL = 'Prices and allergens may have changed. We check them again before you pay.';

/** Warns that the displayed menu or basket is cached, because the device is offline or `query` failed. */
export default function StaleMenuBanner({ query }: { query: OfferQuery }) {
  if (!useAppSelector(selectOnline)) return <OfflineBanner detail={DETAIL} />;
  if (!query.error || query.isFetching) return null;
  return (
    <Banner
      tone="amber"
      title="We couldn't check today's menu"
      detail={DETAIL}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
