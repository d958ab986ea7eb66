import { memo } from 'react';
import { useNearbyVendors } from '../../hooks/useNearbyVendors';
import type { Search } from '../../utils/listings';
import StaleBanner from '../common/StaleBanner';
import VendorList from './VendorList';
import VendorMap from './VendorMap';

interface Props {
  search: Search;
  showMap: boolean;
  onClear(): void;
}

function Results({ search, showMap, onClear }: Props) {
  const nearby = useNearbyVendors(search);
  const { vendors, answered, query } = nearby;
  const nothingToShow = vendors.length === 0 && (answered || !!query.error);
  const neverLoaded = nothingToShow && !answered;
  return (
    <>
      <StaleBanner error={query.error} hasCopy={!neverLoaded} />
      {/* An empty map would say nothing. The list says why, and what to do. */}
      {showMap && !nothingToShow ? (
        <VendorMap search={search} nearby={nearby} />
      ) : (
        <VendorList search={search} nearby={nearby} onClear={onClear} />
      )}
    </>
  );
}

export default memo(Results);
