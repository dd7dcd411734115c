import {useTheme as usePaperTheme} from 'react-native-paper';

/** Returns `durationMs`, or 0 when the system reduces motion, which Paper's provider reports as `animation.scale`. */
export function useAnimationDuration(durationMs) {
  return durationMs * usePaperTheme().animation.scale;
}
