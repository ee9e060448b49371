import { selectionAsync } from 'expo-haptics';
import { Linking, Share } from 'react-native';
import { deviceSystemActions } from './deviceSystemActions';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each(['http://example.test/', 'https://example.test/a?b=c'])('opens %s', async (url) => {
  await deviceSystemActions.openUrl(url);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test.each(['intent://example.test/#Intent;end', 'tel:123', 'pretap://settings', 'file:///data/'])(
  'refuses to open %s',
  async (url) => {
    await expect(deviceSystemActions.openUrl(url)).rejects.toThrow('url must start with');
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test('shares text as a message, because Android ignores the url field', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSystemActions.shareText('report');
  expect(shareSpy).toHaveBeenCalledWith({ message: 'report' });
});

test('handles the rejection of a device without a vibrator', () => {
  const feedback = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(feedback, 'catch');
  selectionAsync.mockReturnValue(feedback);
  deviceSystemActions.playHaptic('selection');
  expect(catchSpy).toHaveBeenCalled();
});
