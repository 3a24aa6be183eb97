import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

/** The two-leaf mark, for use on the gradient. assets/ holds the same paths as images. */
export default function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d="M47 55C20 55 4 42 4 17c27 0 43 13 43 38z" fill={colors.brandLeaf} />
      <Path d="M53 49C53 20 69 5 97 5c0 29-16 44-44 44z" fill={colors.onGradient} />
      <Path d="M50 54v39" stroke={colors.onGradient} strokeWidth={7} strokeLinecap="round" />
    </Svg>
  );
}
