import { AppRegistry } from 'react-native';
import { App } from '../App';
import app from '../app.json';

/** @param {import('../src/services/launch').Launch} launched */
export function mount(launched) {
  AppRegistry.registerComponent(app.name, () => App);
  AppRegistry.runApplication(app.name, {
    rootTag: globalThis.document.getElementById('root'),
    initialProps: { launched },
  });
}
