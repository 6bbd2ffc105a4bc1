import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

// Created at module level: the notification service registers its background
// handler here, and Android can deliver that event without mounting the app.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
