import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** False just after mount, while a tap can be the second half of the one that opened the view. */
export function useIsPastDoubleTap(): boolean {
  const [isPast, setIsPast] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsPast(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isPast;
}
