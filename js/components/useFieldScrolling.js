import {createContext, useContext, useMemo, useRef} from 'react';
import {spacing} from '../theme';

export const FieldScrollingContext = createContext(null);

/** Returns `{scrollToField(view), setFocusedField(view | null)}` of the enclosing `Screen`, or null outside one. */
export function useFieldScroller() {
  return useContext(FieldScrollingContext);
}

/** Returns the smallest change of `offset` that shows the field, or its top when it is taller than the viewport. */
export function getOffsetShowingField({offset, viewportHeight, fieldTop, fieldHeight}) {
  const minOffset = fieldTop + fieldHeight + spacing.lg - viewportHeight;
  const maxOffset = Math.max(0, fieldTop - spacing.sm);
  return Math.min(Math.max(offset, minOffset), maxOffset);
}

/** Keeps the focused field, with its label and error, inside a scroll view that the keyboard shrinks. */
export function useFieldScrolling() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const stateRef = useRef({offset: 0, viewportHeight: 0, focusedField: null});

  return useMemo(() => {
    const state = stateRef.current;
    const scrollToField = field => {
      field?.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
        scrollViewRef.current?.scrollTo({y: getOffsetShowingField({...state, fieldTop, fieldHeight})});
      });
    };
    const setFocusedField = field => {
      state.focusedField = field;
      scrollToField(field);
    };
    return {
      scroller: {scrollToField, setFocusedField},
      contentRef,
      scrollViewProps: {
        ref: scrollViewRef,
        scrollEventThrottle: 32,
        onScroll: event => {
          state.offset = event.nativeEvent.contentOffset.y;
        },
        onLayout: event => {
          state.viewportHeight = event.nativeEvent.layout.height;
          scrollToField(state.focusedField);
        },
        onContentSizeChange: () => scrollToField(state.focusedField),
      },
    };
  }, []);
}
