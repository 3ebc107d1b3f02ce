import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';

// Android can start several activities in one JavaScript runtime. This provider runs for each of
// them, so each gets the file that it was launched with.
AppRegistry.registerComponent(appName, () => {
  const services = createDeviceServices();
  return function Root() {
    return <App services={services} />;
  };
});
