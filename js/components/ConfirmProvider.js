import {createContext, useCallback, useContext, useState} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {commonStrings} from '../strings/common';
import {createStylesHook, radii, spacing} from '../theme';
import {Button} from './Button';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const ConfirmContext = createContext(null);

/**
 * Returns `confirmAction({title, message, confirmLabel, cancelLabel?, isDestructive?})`, which shows a dialog and
 * resolves to true when the user confirms.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

function ConfirmDialog({title, message, confirmLabel, cancelLabel = commonStrings.cancel, isDestructive, onAnswer}) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel={commonStrings.close}
        contentContainerStyle={styles.container}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                onPress={() => onAnswer(true)}
              />
              <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
            </View>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({options, resolve}));
  }, []);

  const handleAnswer = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext.Provider value={confirmAction}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext.Provider>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {maxHeight: '90%', marginHorizontal: spacing.xl, borderRadius: radii.sheet},
  dialog: {flexShrink: 1, borderRadius: radii.sheet, backgroundColor: colors.surface, overflow: 'hidden'},
  content: {gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md},
  actions: {gap: spacing.xs, marginTop: spacing.sm},
}));
