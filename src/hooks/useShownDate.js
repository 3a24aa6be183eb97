import { useState } from 'react';
import { useToday } from './useClock';

/** Returns `[date, setDate]` for a screen that steps through days. Today moves on at midnight. */
export function useShownDate(initialDate) {
  const today = useToday();
  const toPastDate = (date) => (date < today ? date : null);
  const [pastDate, setPastDate] = useState(toPastDate(initialDate ?? today));
  return [pastDate ?? today, (date) => setPastDate(toPastDate(date))];
}
