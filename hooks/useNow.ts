import { useEffect, useState } from 'react';
import { useAppSelector } from './useStore';

/** The time by the server's clock, in milliseconds, renewed as that clock passes each `stepMs`. */
export function useNow(stepMs = 30_000) {
  const offset = useAppSelector(state => state.connection.clockOffsetMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(
      () => setPhoneTime(Date.now()),
      stepMs + 1 - ((Date.now() + offset) % stepMs),
    );
    return () => clearTimeout(timer);
  }, [phoneTime, offset, stepMs]);

  return phoneTime + offset;
}
