import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../i18n';
import { getAge } from '../utils/dates';
import { listSuggestedFirsts } from '../utils/memories';
import { useToday } from './useClock';
import { useRecords } from './useRecords';

export function useMemories(childId) {
  return useRecords('memories', (memory) => memory.childId === childId);
}

/** Returns the texts of common firsts for the child's age that are not recorded yet. */
export function useSuggestedFirsts(child) {
  const { t } = useTranslation();
  const today = useToday();
  const memories = useMemories(child.id);
  const getLabel = (key, lng) => t(`memories.firsts.${key}`, { lng });

  return listSuggestedFirsts({
    ageMonths: getAge(child.birthDate, today).months,
    memories,
    getLabels: (key) => LANGUAGES.map((language) => getLabel(key, language)),
  }).map((key) => getLabel(key));
}
