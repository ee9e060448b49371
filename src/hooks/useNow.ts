import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 30_000;

/** The current time, updated often enough for labels such as "4 min ago". */
export function useNow(): number {
  const { clock } = useServices().context;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
