// Must be first: it defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import React from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createDeviceServices} from './src/services/device/createDeviceServices';

const services = createDeviceServices();

const DeviceApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DeviceApp);
