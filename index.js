import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';

// Android calls the provider again for each activity that it creates in this JavaScript runtime,
// for example after a change of font size, so the app is created outside it.
const App = createApp(createDeviceServices());

AppRegistry.registerComponent(appName, () => App);
