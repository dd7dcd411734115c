import {createContext, useCallback, useContext, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {commonStrings} from '../strings/common';
import {createStylesHook, radii, spacing} from '../theme';
import {Button} from './Button';
import {Modal, ModalHost} from './Modal';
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
    <Modal isVisible onDismiss={() => onAnswer(false)} style={styles.wrapper} contentStyle={styles.container}>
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
  );
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(options => new Promise(resolve => setRequest({options, resolve})), []);

  const handleAnswer = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext.Provider value={confirmAction}>
      <ModalHost>
        {children}
        {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
      </ModalHost>
    </ConfirmContext.Provider>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  wrapper: {padding: spacing.xl},
  container: {borderRadius: radii.sheet},
  dialog: {flexShrink: 1, borderRadius: radii.sheet, backgroundColor: colors.surface, overflow: 'hidden'},
  content: {gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md},
  actions: {gap: spacing.xs, marginTop: spacing.sm},
}));
