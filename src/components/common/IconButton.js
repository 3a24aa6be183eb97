import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
export default function IconButton({ icon, label, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
