import {createContext, useCallback, useContext, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {radii} from '../theme';
import {useAnnouncement} from './useAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const TAB_BAR_CLEARANCE = 76;

const SnackbarContext = createContext(null);
const HideSnackbarContext = createContext(null);
const SnackbarHeightContext = createContext(0);

/** Returns `showSnackbar(message, action?)`, where `action` is `{label, onPress}`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

/** Returns `hideSnackbar()`, for when the message no longer describes what is on screen. */
export function useHideSnackbar() {
  return useContext(HideSnackbarContext);
}

/** Returns the visible snackbar's height, or 0, so that a floating button can move above it. */
export function useSnackbarHeight() {
  return useContext(SnackbarHeightContext);
}

function SnackbarMessage({message, action, onDismiss, onLayout}) {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      action={action}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={onDismiss}
      onLayout={onLayout}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}>
      {message}
    </Snackbar>
  );
}

export function SnackbarProvider({children}) {
  const [{id, content}, setSnackbar] = useState({id: 0, content: null});
  const [height, setHeight] = useState(0);

  const showSnackbar = useCallback((message, action) => {
    Keyboard.dismiss();
    setSnackbar(previous => ({id: previous.id + 1, content: {message, action}}));
  }, []);

  const hideSnackbar = useCallback(
    () => setSnackbar(previous => (previous.content ? {...previous, content: null} : previous)),
    [],
  );

  // The key restarts the timer when one message replaces another.
  return (
    <SnackbarContext.Provider value={showSnackbar}>
      <HideSnackbarContext.Provider value={hideSnackbar}>
        <SnackbarHeightContext.Provider value={content ? height : 0}>{children}</SnackbarHeightContext.Provider>
      </HideSnackbarContext.Provider>
      {content && (
        <SnackbarMessage
          key={id}
          {...content}
          onDismiss={hideSnackbar}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        />
      )}
    </SnackbarContext.Provider>
  );
}

const styles = StyleSheet.create({
  wrapper: {bottom: TAB_BAR_CLEARANCE},
  snackbar: {marginHorizontal: 16, borderRadius: radii.field},
});
