import { TestDevice } from '../../../test/support/TestDevice';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

test('the app starts even if an old export cannot be deleted', async () => {
  jest.spyOn(device.standIns.fileStore, 'deleteSharedFiles').mockRejectedValue(new Error('EACCES'));

  await expect(device.services.startup.startApp()).resolves.toBeUndefined();
});
