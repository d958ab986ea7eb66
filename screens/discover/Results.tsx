import { memo } from 'react';
import { useNearbyVendors } from '../../hooks/useNearbyVendors';
import type { Search } from '../../utils/listings';
import VendorList from './VendorList';
import VendorMap from './VendorMap';

interface Props {
  search: Search;
  showMap: boolean;
  onClear(): void;
}

function Results({ search, showMap, onClear }: Props) {
  const nearby = useNearbyVendors(search);
  const { vendors, hasResponse, query } = nearby;
  const isEmpty = vendors.length === 0 && (hasResponse || !!query.error);
  // Only the list has empty and error states.
  if (showMap && !isEmpty) return <VendorMap search={search} nearby={nearby} />;
  return <VendorList search={search} nearby={nearby} onClear={onClear} />;
}

export default memo(Results);
