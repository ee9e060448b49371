import { TestDevice } from '../../../test/support/TestDevice';
import { respondWithText } from '../../../test/server/responses';
import { waitUntil } from '../../../test/support/waitUntil';
import { parseUrl } from '../../core/url/parseUrl';
import { Deadline } from './Deadline';
import { HttpClient } from './HttpClient';
import { classifyRequestError } from './requestErrors';

let device;
let deadline;
beforeEach(async () => {
  device = await TestDevice.create();
  deadline = new Deadline(30_000);
});
afterEach(() => {
  deadline.dispose();
  return device.dispose();
});

function sendRequest(url, headers) {
  const client = new HttpClient(device.services.context.fetch);
  return client.sendRequest(parseUrl(url), { signal: deadline.signal, headers });
}

test('a redirect is returned and not followed', async () => {
  const response = await sendRequest('https://a.test/chain');
  response.close();

  expect([response.status, response.headers.get('location')]).toEqual([301, '/chain/2']);
  expect(device.requestedUrls).toEqual(['https://a.test/chain']);
});

test('user info and the fragment are not sent', async () => {
  (await sendRequest('https://name:secret@a.test/landing?to=a@b#part')).close();

  expect(device.requestedUrls).toEqual(['https://a.test/landing?to=a@b']);
  expect(device.server.requests[0].headers.authorization).toBeUndefined();
});

test('extra headers are sent beside a mobile User-Agent', async () => {
  (await sendRequest('https://a.test/', { 'If-None-Match': '"v1"' })).close();

  expect(device.server.requests[0].headers).toMatchObject({
    'if-none-match': '"v1"',
    'cache-control': 'no-cache, no-store',
    'user-agent': expect.stringContaining('Mobile Safari'),
  });
});

test.each(['http://filesystem.local/data/pretap.db', 'http://filesystem.localdata/x'])(
  '%s never reaches fetch',
  async (url) => {
    await expect(sendRequest(url)).rejects.toThrow('reserved');
    expect(device.requestedUrls).toEqual([]);
  },
);

test('a body of exactly maxBytes is complete and reports progress', async () => {
  device.server.setRoute('/text', respondWithText('hello', { 'Content-Length': 5 }));
  const onProgress = jest.fn();

  const body = await (await sendRequest('https://a.test/text')).readBody({ maxBytes: 5, onProgress });

  expect([body.status, new TextDecoder().decode(body.bytes)]).toEqual(['complete', 'hello']);
  expect(onProgress).toHaveBeenLastCalledWith(5, 5);
});

test('an endless body stops at maxBytes and closes the connection', async () => {
  let isClosed = false;
  device.server.setRoute('/endless', (_request, response) => {
    const timer = setInterval(() => response.write('x'.repeat(10_000)), 1);
    response.on('close', () => {
      clearInterval(timer);
      isClosed = true;
    });
  });

  const body = await (await sendRequest('https://a.test/endless')).readBody({ maxBytes: 25_000 });

  expect([body.status, body.bytes.length]).toEqual(['overLimit', 25_000]);
  await waitUntil(() => isClosed);
});

test('a connection that drops in mid-body is cut off', async () => {
  device.server.setRoute('/drop', (_request, response) => response.write('half', () => response.destroy()));

  const body = await (await sendRequest('https://a.test/drop')).readBody({ maxBytes: 100 });

  expect(body.status).toBe('cutOff');
});

test('a body that ends normally but is shorter than its Content-Length is cut off', async () => {
  const client = new HttpClient(async () => ({
    status: 200,
    headers: [['Content-Length', '9']],
    body: null,
  }));

  const response = await client.sendRequest(parseUrl('https://a.test/'), { signal: deadline.signal });

  expect((await response.readBody({ maxBytes: 100 })).status).toBe('cutOff');
});

test('cancelling in mid-body keeps the bytes that arrived', async () => {
  device.server.setRoute('/slow', (_request, response) => response.write('half'));
  const response = await sendRequest('https://a.test/slow');

  const body = await response.readBody({ maxBytes: 100, onProgress: () => deadline.cancel() });

  expect([body.status, body.bytes.length]).toEqual(['cutOff', 4]);
});

test('a stalled server ends as a timeout', async () => {
  deadline.dispose();
  deadline = new Deadline(50);

  const error = await sendRequest('https://a.test/stalled').catch((caughtError) => caughtError);

  expect(classifyRequestError(error, deadline)).toBe('timeout');
});
