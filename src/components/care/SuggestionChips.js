import { View } from 'react-native';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** Offers earlier `texts` for a field under `label`, and renders nothing without any. */
export default function SuggestionChips({ label, texts, selectedText, icon, onSelect }) {
  if (texts.length === 0) {
    return null;
  }

  return (
    <View role="group" aria-label={label}>
      <AppText size="small" color="textMuted">
        {label}
      </AppText>
      <ChipRow>
        {texts.map((text) => (
          <Chip
            key={text}
            label={text}
            icon={icon}
            isSelected={text === selectedText}
            isRepeatable={false}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
