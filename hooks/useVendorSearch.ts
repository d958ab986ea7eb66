import { useCallback, useEffect, useMemo, useState } from 'react';
import { selectSearchLocation } from '../store/searchLocation';
import { selectSignedIn } from '../store/session';
import type { Filters, Search } from '../utils/listings';
import { useAppSelector } from './useStore';

const TYPING_PAUSE_MS = 250;

/** Joins the place, the chips and the typed name into one search. */
export function useVendorSearch() {
  const place = useAppSelector(selectSearchLocation);
  const signedIn = useAppSelector(selectSignedIn);
  const [chips, setChips] = useState<Filters>({});
  const [typed, setTyped] = useState('');
  const [settled, setSettled] = useState('');

  if (chips.favourites && !signedIn) setChips({ ...chips, favourites: undefined });
  if (settled && !typed) setSettled('');

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const search = useMemo((): Search | undefined => {
    if (!place) return undefined;
    const { label, ...area } = place;
    return { ...area, ...chips, q: settled || undefined };
  }, [place, chips, settled]);

  const clear = useCallback(() => {
    setChips({});
    setTyped('');
  }, []);

  return { search, typed, setTyped, chips, setChips, clear };
}
