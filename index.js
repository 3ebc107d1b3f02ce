import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';

let App = null;

// MainActivity and SceneDelegate pass `coreCount`, for which React Native has no API. Android mounts
// a root for each activity in this JavaScript runtime, for example after a change of font size, so
// only the first root creates the app.
function Root({ coreCount }) {
  App ??= createApp(createDeviceServices(coreCount));
  return <App />;
}

AppRegistry.registerComponent(appName, () => Root);
