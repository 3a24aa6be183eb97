import { useLocalStateStore } from '../stores/localStateStore';
import { getCareGrid } from '../utils/careGrid';
import { getAge } from '../utils/dates';
import { useToday } from './useClock';

export function useCareGrid({ birthDate, solidsStarted }) {
  const today = useToday();
  const pinnedTypes = useLocalStateStore((state) => state.pinnedCareTypes);
  return getCareGrid({ ageMonths: getAge(birthDate, today).months, solidsStarted, pinnedTypes });
}
