import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from './Icon';

export default function IconCircle({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Tint`];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
