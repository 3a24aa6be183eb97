import Chip from './Chip';
import ChipRow from './ChipRow';

/** A single choice outside a form field. `options` are `{ value, label }`. */
export default function RadioChips({ label, options, value, onChange, style }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
