import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** Returns true when the phone is so short, or its text so large, that an illustration would push the actions out of view. */
export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
