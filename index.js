import { AppRegistry } from 'react-native';
import { App } from './App';
import app from './app.json';
import { registerBackgroundHandler } from './src/services/platform/notifications';

registerBackgroundHandler();
AppRegistry.registerComponent(app.name, () => App);
