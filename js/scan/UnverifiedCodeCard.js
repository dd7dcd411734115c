import {useNavigation} from '@react-navigation/native';
import {Banner, useConfirm, useSnackbar} from '../components';
import {commonStrings} from '../strings/common';
import {scanStrings} from '../strings/scan';
import {useIsOnline} from '../sync';
import {useUnverifiedCodes} from './useUnverifiedCodes';

const strings = scanStrings.card;

/** Shows each kept code, and offers to verify it once the phone is online. */
export function UnverifiedCodeCard() {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const {codes, removeCode} = useUnverifiedCodes();

  async function discardCode(text) {
    if ((await confirmAction({...strings.discardDialog, isDestructive: true})) && !(await removeCode(text))) {
      showSnackbar(commonStrings.storageFailed);
    }
  }

  return codes.map(({text, scannedAt}) => (
    <Banner
      key={text}
      tone="warning"
      icon="qrcode-scan"
      title={strings.title}
      message={`${strings.scanned(scannedAt)} ${isOnline ? strings.online : strings.offline}`}
      actions={[
        ...(isOnline ? [{label: strings.verify, onPress: () => navigation.navigate('Scan', {code: text})}] : []),
        {label: strings.discard, onPress: () => discardCode(text)},
      ]}
    />
  ));
}
