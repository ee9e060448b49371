import { fetch as expoFetch } from 'expo/fetch';
import { deviceFetch } from './deviceFetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test('redirects and the shared cookie jar are off for every request', async () => {
  const { signal } = new AbortController();

  await deviceFetch('https://a.test/', { method: 'GET', headers: { Accept: '*/*' }, signal });

  expect(expoFetch).toHaveBeenCalledWith('https://a.test/', {
    method: 'GET',
    headers: { Accept: '*/*' },
    signal,
    redirect: 'manual',
    credentials: 'omit',
  });
});
