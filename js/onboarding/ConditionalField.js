import {useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {useFieldScroller} from '../components';

/** A field that depends on an earlier choice. When that choice reveals it, it scrolls into view. */
export function ConditionalField({isVisible, children}) {
  const scroller = useFieldScroller();
  const viewRef = useRef(null);
  const isScrollPendingRef = useRef(false);

  useEffect(() => {
    if (!isVisible) {
      isScrollPendingRef.current = true;
    }
  }, [isVisible]);

  function handleLayout() {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      // The screen would otherwise scroll back to a text field that still has the focus.
      Keyboard.dismiss();
      scroller.setFocusedField(null);
      scroller.scrollToField(viewRef.current);
    }
  }

  return isVisible ? (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  ) : null;
}
