import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { itemsOf } from '@trundle/shared/menuRules';
import type { Offer } from '../store/basketRules';
import { useMenuQuery, useVendorQuery } from '../store/vendorApi';

const AFRESH = { refetchOnMountOrArgChange: true };

/** A vendor with its menu, fetched again whenever it is asked for. `query` suits `Pending`. */
export function useOffer(id: string | undefined) {
  const vendorQuery = useVendorQuery(id ? { id } : skipToken, AFRESH);
  const menuQuery = useMenuQuery(id ? { id } : skipToken, AFRESH);
  const { vendor, sessions } = vendorQuery.currentData ?? {};
  const menu = menuQuery.currentData;
  const offer = useMemo<Offer | undefined>(
    () => vendor && sessions && menu && { vendor, sessions, items: itemsOf(menu) },
    [vendor, sessions, menu],
  );

  const error = vendorQuery.error ?? menuQuery.error;
  // Only a retry counts, so that a routine refresh does not redraw a long menu.
  const isFetching = !!error && (vendorQuery.isFetching || menuQuery.isFetching);
  const { refetch: refetchVendor } = vendorQuery;
  const { refetch: refetchMenu } = menuQuery;
  const query = useMemo(
    () => ({ error, isFetching, refetch: () => Promise.all([refetchVendor(), refetchMenu()]) }),
    [error, isFetching, refetchVendor, refetchMenu],
  );

  return { offer, menu, query };
}

export type OfferQuery = ReturnType<typeof useOffer>['query'];
