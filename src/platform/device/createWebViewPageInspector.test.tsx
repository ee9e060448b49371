import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { SANDBOX_LIMITS, SANDBOX_TIMING } from '../../core/page/sandbox/sandboxLimits';
import { createWebViewPageInspector } from './createWebViewPageInspector';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const TITLE_EVENT = { type: 'title', text: 'Sign in' };
const DONE_EVENT = { type: 'done' };

let inspector;

beforeEach(() => {
  jest.useFakeTimers();
  inspector = createWebViewPageInspector();
  render(<inspector.Host />);
});

afterEach(() => jest.useRealTimers());

function startInspection(overrides = {}) {
  const request = {
    url: 'https://news.example/',
    html: 'First page',
    timeoutMs: 20_000,
    signal: new AbortController().signal,
  };
  let inspection;
  act(() => {
    inspection = inspector.inspectPage({ ...request, ...overrides });
  });
  return inspection;
}

const queryWebView = () => screen.UNSAFE_queryByType(WebView);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function postEvents(events, { onMessage } = queryWebView().props) {
  act(() => onMessage({ nativeEvent: { data: JSON.stringify(events) } }));
}

describe('the web view', () => {
  test('exists only while a page runs', () => {
    expect(queryWebView()).toBeNull();
    startInspection();
    expect(queryWebView()).not.toBeNull();
    postEvents([DONE_EVENT]);
    expect(queryWebView()).toBeNull();
  });

  test('loads the wrapper document, without the page’s URL or origin', () => {
    startInspection();
    expect(queryWebView().props.source).toEqual({ html: expect.stringContaining('Content-Security-Policy') });
  });

  test('is invisible, untouchable and hidden from screen readers', () => {
    startInspection();
    expect(screen.toJSON().props).toMatchObject({
      style: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
      accessibilityElementsHidden: true,
      importantForAccessibility: 'no-hide-descendants',
    });
  });

  test('overrides the library’s unsafe defaults', () => {
    startInspection();
    expect(queryWebView().props).toMatchObject({
      originWhitelist: ['*'],
      incognito: true,
      cacheEnabled: false,
      thirdPartyCookiesEnabled: false,
      domStorageEnabled: false,
      setSupportMultipleWindows: false,
      mediaCapturePermissionGrantType: 'deny',
      fraudulentWebsiteWarningEnabled: false,
    });
  });

  test.each([
    ['about:blank', true],
    ['about:srcdoc', true],
    ['https://news.example/', false],
    ['intent://scan/#Intent;end', false],
    ['file:///data/app.db', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    startInspection();
    expect(queryWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });
});

describe('an inspection', () => {
  test('completes with what the collector reported', async () => {
    const inspection = startInspection();
    postEvents([TITLE_EVENT, DONE_EVENT]);
    expect(await inspection).toMatchObject({ status: 'completed', observations: { title: 'Sign in' } });
  });

  const failures = [
    ['a hang', 'timeout', () => advanceTime(SANDBOX_TIMING.maxRunTimeMs)],
    ['a renderer crash on Android', 'crashed', () => act(() => queryWebView().props.onRenderProcessGone())],
    [
      'a renderer crash on iOS',
      'crashed',
      () => act(() => queryWebView().props.onContentProcessDidTerminate()),
    ],
    ['a load error', 'crashed', () => act(() => queryWebView().props.onError())],
    ['a flood of messages', 'crashed', () => postEvents([' '.repeat(SANDBOX_LIMITS.maxMessageLength)])],
  ];

  test.each(failures)('keeps its observations after %s', async (_, status, causeFailure) => {
    const inspection = startInspection();
    postEvents([TITLE_EVENT]);
    causeFailure();
    expect(await inspection).toMatchObject({ status, observations: { title: 'Sign in' } });
  });

  test.each(failures)('gets a new web view after %s', async (_, __, causeFailure) => {
    startInspection();
    causeFailure();
    const nextInspection = startInspection();
    expect(queryWebView()).toBeNull();
    advanceTime(SANDBOX_TIMING.cooldownMs);
    postEvents([DONE_EVENT]);
    expect((await nextInspection).status).toBe('completed');
  });

  test('ignores late messages from the previous page', async () => {
    const firstInspection = startInspection();
    const nextInspection = startInspection();
    const firstProps = queryWebView().props;
    postEvents([DONE_EVENT]);
    advanceTime(SANDBOX_TIMING.cooldownMs);
    postEvents([TITLE_EVENT], firstProps);
    postEvents([DONE_EVENT]);
    expect((await firstInspection).observations.title).toBe('');
    expect((await nextInspection).observations.title).toBe('');
  });

  test('times out while it waits, without ending the running page', async () => {
    startInspection();
    const waitingInspection = startInspection({ html: 'Second page', timeoutMs: 1000 });
    advanceTime(1000);
    expect((await waitingInspection).status).toBe('timeout');
    expect(queryWebView().props.source.html).toContain('First page');
  });

  test('is cancelled by its signal', async () => {
    const controller = new AbortController();
    const inspection = startInspection({ signal: controller.signal });
    act(() => controller.abort());
    expect((await inspection).status).toBe('cancelled');
    expect(queryWebView()).toBeNull();
  });

  test('does not start if its signal has already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    expect((await startInspection({ signal: controller.signal })).status).toBe('cancelled');
    expect(queryWebView()).toBeNull();
  });

  test('is unavailable once the host unmounts', async () => {
    const inspections = [startInspection(), startInspection()];
    screen.unmount();
    inspections.push(startInspection());
    for (const { status } of await Promise.all(inspections)) expect(status).toBe('unavailable');
  });
});
