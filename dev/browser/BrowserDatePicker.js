import { format, isValid, parseISO } from 'date-fns';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's own date input, in place of the phone's picker. */
export default function BrowserDatePicker({ label, mode, value, hasValue, colorScheme, onChange }) {
  const { type, pattern } = INPUTS[mode];

  function handleChange(event) {
    const date = parseISO(event.target.value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      aria-label={`${label} picker`}
      type={type}
      defaultValue={hasValue ? format(value, pattern) : ''}
      onChange={handleChange}
      style={{ colorScheme, fontSize: 16, padding: 10 }}
    />
  );
}
