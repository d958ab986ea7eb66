import { useRef } from 'react';
import type { ThreeDSecureViewProps } from '../../../services/types';

/** A frame's address cannot be read across origins, but the stand-in bank has one page: the next load is the return. */
export default function ThreeDSecureFrame({ url, onReturn }: ThreeDSecureViewProps) {
  const loads = useRef(0);
  return (
    <iframe
      title="Your bank"
      src={url}
      style={{ flex: 1, width: '100%' }}
      onLoad={() => ++loads.current > 1 && onReturn()}
    />
  );
}
