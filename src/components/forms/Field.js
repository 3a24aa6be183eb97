import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import ErrorText from './ErrorText';

/** A form control with its label above. Below it come its error, `shortcuts` such as chips, and its hint. */
export default function Field({ label, hint, error, shortcuts, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText size="small" weight="semibold" color="textMuted">
        {label}
      </AppText>
      {children}
      {Boolean(error) && <ErrorText message={error} />}
      {shortcuts}
      {!error && Boolean(hint) && (
        <AppText size="small" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
