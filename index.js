// The polyfills come first, because later modules depend on crypto.getRandomValues and URL.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';

import { createApp } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

// Created once per process, so that a broadcast outlives an activity that Android destroys.
const App = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => App);
