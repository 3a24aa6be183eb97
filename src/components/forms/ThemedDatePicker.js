import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { getServices } from '../../services/serviceRegistry';

/** The platform's picker in the app's language and theme. `instant` and `onChange` use instants. */
export default function ThemedDatePicker({ instant, onChange, ...pickerProps }) {
  const { i18n } = useTranslation();
  const { scheme } = useTheme();
  const { DatePicker } = getServices();

  return (
    <DatePicker
      value={new Date(instant)}
      language={i18n.resolvedLanguage}
      colorScheme={scheme}
      onChange={(date) => onChange(date.getTime())}
      {...pickerProps}
    />
  );
}
