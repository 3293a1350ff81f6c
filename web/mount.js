import { AppRegistry, InteractionManager } from 'react-native';
import { App } from '../App';
import app from '../app.json';

// Without a deadline, lists add rows only when the browser reports idle time. Chromium can stop
// reporting it, and a long list then ends early.
InteractionManager.setDeadline(8);

/** @param {import('../src/services/launch').Launch} launched */
export function mount(launched) {
  AppRegistry.registerComponent(app.name, () => App);
  AppRegistry.runApplication(app.name, {
    rootTag: globalThis.document.getElementById('root'),
    initialProps: { launched },
  });
}
