import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

import { addDaysToDate, toIsoDate, toLocalDate } from '@/domain/isoDate';
import type { IsoDate } from '@/domain/model';

import { useIsAppActive } from './useIsAppActive';

const TodayContext = createContext<IsoDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren) {
  const isActive = useIsAppActive();
  const [today, setToday] = useState(() => toIsoDate(new Date()));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function updateToday(): void {
      const currentDate = toIsoDate(new Date());
      const nextMidnight = toLocalDate(addDaysToDate(currentDate, 1));
      setToday(currentDate);
      timer = setTimeout(updateToday, nextMidnight.getTime() - Date.now());
    }
    updateToday();
    return () => clearTimeout(timer);
  }, [isActive]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the local date, which updates at midnight and on foreground. */
export function useToday(): IsoDate {
  const today = useContext(TodayContext);
  if (today === null) {
    throw new Error('useToday requires a TodayProvider');
  }
  return today;
}
