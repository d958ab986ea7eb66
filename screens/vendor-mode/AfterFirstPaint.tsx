import type { ReactNode } from 'react';
import { useHasPainted } from '../../components/useValueAfterPaint';

/** Mounts expensive `children` one frame late, so that the screen's transition starts at once. */
export default function AfterFirstPaint({ children }: { children: ReactNode }) {
  const hasPainted = useHasPainted();
  return hasPainted ? children : null;
}
