import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Resolves to the chosen Date, or null when the dialog is dismissed or cannot open. */
function openAndroidDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so 'datetime' opens the date dialog and then the time dialog. */
function AndroidDatePicker({ mode, value, onChange, onClose }) {
  const openDialogs = useEffectEvent(async () => {
    let date = await openAndroidDialog({ mode: 'date', value });
    if (date && mode === 'datetime') {
      date = await openAndroidDialog({ mode: 'time', value: date });
    }
    if (date) {
      onChange(date);
    }
    onClose();
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}

/** The app shows 24-hour times, and the spinner takes its hour format from its locale. */
function getSpinnerLocale(mode, language) {
  return mode === 'datetime' && language === 'en' ? 'en_GB' : language;
}

function IosDatePicker({ mode, value, hasValue, language, colorScheme, onChange }) {
  // The spinner reports changes only, so an empty field takes the value that it opens with.
  useEffect(() => {
    if (!hasValue) {
      onChange(value);
    }
  }, [hasValue, onChange, value]);

  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      locale={getSpinnerLocale(mode, language)}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Shown while a date field is open. `mode` is 'date' or 'datetime', and `value` is a Date. */
export default function NativeDatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
