import {MODAL_OPTIONS} from '../navigation/ScreenStack';
import {ScanScreen} from './ScanScreen';

export const scanScreens = [{name: 'Scan', component: ScanScreen, options: MODAL_OPTIONS}];
