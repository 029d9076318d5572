import { useEffect, useRef } from 'react';

/** An answer that comes after its screen was left must not navigate. */
export function useIsMounted() {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return () => mounted.current;
}
