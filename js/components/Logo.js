import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';

/** The Cuspid mark, for a `hero` background. */
export function Logo({size = 52}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none" strokeLinecap="round">
      <Path d="M50.4 13.6A26 26 0 1 0 50.4 50.4" stroke={colors.heroAccent} strokeWidth={7} />
      <Path d="M22 32.5l7.5 7.5L46 24" stroke={colors.heroText} strokeWidth={6.5} strokeLinejoin="round" />
    </Svg>
  );
}
