import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './js/App';
import {createNativeServices} from './js/native/services';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
