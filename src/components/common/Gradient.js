import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../hooks/useTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view with the brand gradient. Text on it uses the color `onGradient`. */
export default function Gradient(viewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientFrom, colors.gradientTo]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
