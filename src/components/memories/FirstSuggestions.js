import { useTranslation } from 'react-i18next';
import { useSuggestedFirsts } from '../../hooks/useMemories';
import Chip from '../common/Chip';
import ChipScroller from '../common/ChipScroller';

/** Chips for common firsts at the child's age. `onSelect` gets the chip's text. */
export default function FirstSuggestions({ child, onSelect }) {
  const { t } = useTranslation();
  const suggestions = useSuggestedFirsts(child);
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <ChipScroller role="group" aria-label={t('memories.suggestions')}>
      {suggestions.map((text) => (
        <Chip key={text} icon="plus" label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipScroller>
  );
}
