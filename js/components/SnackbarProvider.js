import {createContext, useCallback, useContext, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {radii} from '../theme';
import {useAnnouncement} from './useAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const TAB_BAR_CLEARANCE = 76;

const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, action?)`, where `action` is `{label, onPress}`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

function SnackbarMessage({message, action, onDismiss}) {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      action={action}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}>
      {message}
    </Snackbar>
  );
}

export function SnackbarProvider({children}) {
  const [{id, content}, setSnackbar] = useState({id: 0, content: null});

  const showSnackbar = useCallback((message, action) => {
    Keyboard.dismiss();
    setSnackbar(previous => ({id: previous.id + 1, content: {message, action}}));
  }, []);

  // The key restarts the timer when one message replaces another.
  return (
    <SnackbarContext.Provider value={showSnackbar}>
      {children}
      {content && <SnackbarMessage key={id} {...content} onDismiss={() => setSnackbar({id, content: null})} />}
    </SnackbarContext.Provider>
  );
}

const styles = StyleSheet.create({
  wrapper: {bottom: TAB_BAR_CLEARANCE},
  snackbar: {marginHorizontal: 16, borderRadius: radii.field},
});
