import {createContext, useContext, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Modal as PaperModal, Portal} from 'react-native-paper';
import {commonStrings} from '../strings/common';

const SetModalCountContext = createContext(null);

/**
 * Draws each descendant `Modal` above `children`, and hides `children` from screen readers while one is visible.
 * `aria-modal` cannot: iOS applies it to the modal's siblings only, and Android ignores it.
 */
export function ModalHost({children}) {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;
  return (
    <SetModalCountContext.Provider value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext.Provider>
  );
}

/**
 * Paper's modal, drawn in the nearest `ModalHost`. It closes the keyboard, and is never taller than the space that
 * `style` leaves. The backdrop and Android's back button call `onDismiss`.
 */
export function Modal({isVisible, onDismiss, style, contentStyle, children}) {
  const setModalCount = useContext(SetModalCountContext);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isVisible, setModalCount]);

  return (
    <Portal>
      <PaperModal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={commonStrings.close}
        style={style}
        contentContainerStyle={[contentStyle, styles.container]}>
        {children}
      </PaperModal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  // On iOS, Paper applies maxHeight inside a view that fits the content, so less than 100% clips even short content.
  container: {maxHeight: '100%'},
});
