import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Returns `durationMs`, or 0 while the system reduces motion. */
export function useAnimationDuration(durationMs) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => isEnabled && setIsMotionReduced(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return isMotionReduced ? 0 : durationMs;
}
