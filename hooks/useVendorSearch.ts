import { useCallback, useEffect, useMemo, useState } from 'react';
import { selectSearchLocation } from '../store/searchLocation';
import { selectSignedIn } from '../store/session';
import type { Filters, Search } from '../utils/listings';
import { useAppSelector } from './useStore';

const DEBOUNCE_MS = 250;

/** Combines the search location, the filter chips and the debounced name into one search. */
export function useVendorSearch() {
  const location = useAppSelector(selectSearchLocation);
  const signedIn = useAppSelector(selectSignedIn);
  const [filters, setFilters] = useState<Filters>({});
  const [nameInput, setNameInput] = useState('');
  const [debouncedName, setDebouncedName] = useState('');

  if (filters.favourites && !signedIn) setFilters({ ...filters, favourites: undefined });
  if (debouncedName && !nameInput) setDebouncedName('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedName(nameInput.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [nameInput]);

  const search = useMemo((): Search | undefined => {
    if (!location) return undefined;
    const { label, ...area } = location;
    return { ...area, ...filters, q: debouncedName || undefined };
  }, [location, filters, debouncedName]);

  const updateFilters = useCallback((changes: Filters) => {
    setFilters(current => ({ ...current, ...changes }));
  }, []);

  const clearFilters = useCallback(() => {
    setFilters({});
    setNameInput('');
  }, []);

  return { search, nameInput, setNameInput, filters, updateFilters, clearFilters };
}
