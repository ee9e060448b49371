import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PretapApp } from '../src/shell/PretapApp';
import { PreviewPage } from './panel/PreviewPage';
import { PreviewDevice } from './preview/PreviewDevice';

const MIN_PANEL_WINDOW_WIDTH = 760;

// A wide window shows the dev panel beside a phone-sized frame, which loads this entry again for the app.
if (window.self === window.top && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  // A multiline field grows with its text on a phone. A browser has to be told.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
  const device = new PreviewDevice();
  window.previewDevice = device;
  registerRootComponent(() => <PretapApp services={device.services} />);
}
