import { AppState, Linking } from 'react-native';
import { nativeSharing } from '../../../test/phone/nativeModules/nativeSharing';
import { deviceSharedTextSource } from './deviceSharedTextSource';

jest.unmock('expo-linking');

let listener;

const shareText = (value) => nativeSharing.state.incomingPayloads.push({ shareType: 'text', value });
const emitUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
const emitAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  nativeSharing.reset();
  listener = jest.fn();
});

test('reports the text that started the app to the first subscription only', () => {
  shareText('https://example.test/');
  deviceSharedTextSource.subscribe(listener)();
  deviceSharedTextSource.subscribe(listener);
  expect(listener.mock.calls).toEqual([['https://example.test/']]);
});

test('reports a share once, although it raises both a URL event and a resume', () => {
  deviceSharedTextSource.subscribe(listener);
  shareText('hello');
  emitUrl('pretap://expo-sharing');
  emitAppState('active');
  expect(listener.mock.calls).toEqual([['hello']]);
});

test('reports a share on resume when its URL event was missed', () => {
  deviceSharedTextSource.subscribe(listener);
  shareText('hello');
  emitAppState('active');
  expect(listener.mock.calls).toEqual([['hello']]);
});

test('reports nothing for a deep link that imitates a share', () => {
  deviceSharedTextSource.subscribe(listener);
  emitUrl('pretap://expo-sharing?text=https://example.test/');
  expect(listener).not.toHaveBeenCalled();
});

test('joins the text and URL payloads of one share, and leaves out files', () => {
  nativeSharing.state.incomingPayloads = [
    { shareType: 'text', value: 'Look at this' },
    { shareType: 'image', value: 'content://media/1' },
    { shareType: 'url', value: 'https://example.test/' },
  ];
  deviceSharedTextSource.subscribe(listener);
  expect(listener.mock.calls).toEqual([['Look at this\nhttps://example.test/']]);
});
