// Preview entry point: hands browser stand-ins to <App>, as the root index.js hands it the native adapters.
import {AppRegistry} from 'react-native';
import {App} from '../../js/App';
import {deviceControls} from './deviceControls';
import {signInBeforeLaunch} from './signInBeforeLaunch';
import {createStandIns} from './standIns';

const FONTS = ['400 1em Roboto', '500 1em Roboto', '700 1em Roboto', '1em MaterialDesignIcons'];

async function startApp() {
  window.deviceControls = deviceControls;
  const services = createStandIns();
  await signInBeforeLaunch(services);
  // A phone has its fonts before the first layout pass.
  await Promise.all(FONTS.map(font => document.fonts.load(font)));
  AppRegistry.registerComponent('Cuspid', () => App);
  AppRegistry.runApplication('Cuspid', {rootTag: document.getElementById('root'), initialProps: {services}});
}

startApp();
