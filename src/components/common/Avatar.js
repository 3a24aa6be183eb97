import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useParentLookup } from '../../hooks/useFamily';
import AppText from './AppText';
import Icon from './Icon';

/** A parent's initial on their color, or a gray figure for a former member. */
export default function Avatar({ uid, size = 24 }) {
  const { name, color, isFormer } = useParentLookup()(uid);
  const fontSize = Math.round(size * 0.46);

  return (
    <View
      role="img"
      aria-label={name}
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      {isFormer ? (
        <Icon name="account" size={Math.round(size * 0.66)} color="onPrimary" />
      ) : (
        <AppText
          weight="bold"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
          {[...name][0].toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
