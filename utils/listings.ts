import type { NearbyQuery, VendorListing, VendorPin } from '@trundle/shared/api/vendors';
import { compareListings, createVendorFilter, searchKey } from '@trundle/shared/discovery';
import { distanceKm } from '@trundle/shared/distance';
import { isListed, isOpen } from '@trundle/shared/trading';

export type Filters = Pick<NearbyQuery, 'q' | 'cuisine' | 'delivers' | 'favourites'>;

type SearchArea = Required<Omit<NearbyQuery, keyof Filters>>;

export type Search = SearchArea & Filters;

export const isFiltered = ({ q, cuisine, delivers, favourites }: Filters) =>
  !!(q || cuisine || delivers || favourites);

/** Applies `search` to `listings`, which may come from a search at another location. */
export function searchCachedListings(
  listings: readonly VendorListing[],
  search: Search,
  isFavourite: (vendorId: string) => boolean,
): VendorListing[] {
  const { favourites, radiusKm } = search;
  const passesFilter = createVendorFilter<VendorListing>(search, vendor => searchKey(vendor.name));
  return listings
    .map(vendor => ({ ...vendor, distanceKm: distanceKm(search, vendor.session) }))
    .filter(
      vendor =>
        vendor.distanceKm <= radiusKm &&
        passesFilter(vendor) &&
        (!favourites || isFavourite(vendor.id)),
    );
}

/** Results as they stand at `now`: sessions start and end, and a moved vendor can be on two pages. */
export const listingsAt = (listings: readonly VendorListing[], now: number) =>
  [...new Map(listings.map(vendor => [vendor.id, vendor])).values()]
    .filter(vendor => isListed(vendor.session, now))
    .map(vendor => {
      const openNow = isOpen(vendor.session, now);
      return openNow === vendor.openNow ? vendor : { ...vendor, openNow };
    })
    .sort(compareListings);

export const pinOf = ({ id, name, openNow, session }: VendorListing): VendorPin => ({
  vendorId: id,
  sessionId: session.id,
  name,
  openNow,
  lat: session.lat,
  lng: session.lng,
});
