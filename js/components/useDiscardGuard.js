import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {commonStrings} from '../strings/common';
import {useConfirm} from './ConfirmProvider';

/**
 * Asks before the screen closes while `hasChanges`, whether by a button, a swipe or Android's back button.
 * Returns `allowClose()`, which the screen calls after a save, before it navigates away.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isCloseAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const {title, message, confirm, cancel} = commonStrings.discard;
    const dialog = {title, message, confirmLabel: confirm, cancelLabel: cancel, isDestructive: true};
    if (isCloseAllowedRef.current || (await confirmAction(dialog))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowClose() {
    isCloseAllowedRef.current = true;
  };
}
