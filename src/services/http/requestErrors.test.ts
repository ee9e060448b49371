import { classifyRequestError, convertToRequestError } from './requestErrors';

test.each([
  ['fetch failed: Unable to resolve host "certificate.test": No address associated with hostname', 'dns'],
  ['fetch failed: A server with the specified hostname could not be found.', 'dns'],
  ['getaddrinfo ENOTFOUND a.test', 'dns'],
  [
    'fetch failed: java.net.ConnectException: Failed to connect to certificate.test/203.0.113.1:443',
    'connection',
  ],
  ['fetch failed: Could not connect to the server.', 'connection'],
  ['connect ECONNREFUSED 203.0.113.1:443', 'connection'],
  ['socket hang up', 'connection'],
  ['fetch failed: java.net.SocketTimeoutException: timeout', 'timeout'],
  ['fetch failed: The request timed out.', 'timeout'],
  ['fetch failed: The Internet connection appears to be offline.', 'offline'],
  ['connect failed: ENETUNREACH (Network is unreachable)', 'offline'],
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'certificate',
  ],
  ['fetch failed: Hostname a.test not verified:', 'certificate'],
  ['fetch failed: The certificate for this server is invalid.', 'certificate'],
  ['self-signed certificate', 'certificate'],
  ['certificate has expired', 'certificate'],
])('"%s" is %s', (message, expectedCode) => {
  expect(classifyRequestError(convertToRequestError(new Error(message)))).toBe(expectedCode);
});

test('the message of a wrapped error is used', () => {
  const error = new Error('Network Error', { cause: new Error('getaddrinfo ENOTFOUND a.test') });

  expect(classifyRequestError(convertToRequestError(error))).toBe('dns');
});

test('an error that no request threw is unexpected', () => {
  expect(classifyRequestError(new Error('timed out'))).toBe('unexpected');
});
