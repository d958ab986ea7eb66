import type { NearbyQuery, VendorListing, VendorPin } from '@trundle/shared/api/vendors';
import { compareListings, searchKey } from '@trundle/shared/discovery';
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
  const { q, cuisine, delivers, favourites, radiusKm } = search;
  return listings
    .map(vendor => ({ ...vendor, distanceKm: distanceKm(search, vendor.session) }))
    .filter(
      vendor =>
        vendor.distanceKm <= radiusKm &&
        (!q || searchKey(vendor.name).includes(searchKey(q))) &&
        (!cuisine || vendor.cuisines.includes(cuisine)) &&
        (!delivers || vendor.deliveryEnabled) &&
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
