import fc from 'fast-check';
import { ObservationAccumulator } from './ObservationAccumulator';
import { SANDBOX_LIMITS } from './sandboxLimits';

const EMPTY_OBSERVATIONS = new ObservationAccumulator().observations;
const FIELD = { type: 'password', name: 'secret', id: '', autocomplete: '', placeholder: '' };

function createResourceEvent(url, kind = 'script') {
  return { type: 'resource', resource: { kind, url } };
}

function accumulateEvents(...events) {
  const accumulator = new ObservationAccumulator();
  accumulator.addMessage(JSON.stringify(events));
  return accumulator.observations;
}

test('collects each type of event', () => {
  const form = { actionUrl: 'https://a.example/', fields: [FIELD] };
  expect(
    accumulateEvents(
      { type: 'title', text: 'Loading' },
      { type: 'title', text: 'Sign in' },
      { type: 'identityText', text: 'Bank' },
      createResourceEvent('https://a.example/a.js'),
      { type: 'form', form },
      { type: 'redirect', url: 'intent://scan' },
    ),
  ).toEqual({
    title: 'Sign in',
    identityTexts: ['Bank'],
    resources: [{ kind: 'script', url: 'https://a.example/a.js' }],
    forms: [form],
    scriptRedirectUrls: ['intent://scan'],
  });
});

test('keeps one of a repeated event', () => {
  const event = createResourceEvent('https://a.example/');
  expect(accumulateEvents(event, event).resources).toHaveLength(1);
});

test('limits each kind of resource separately', () => {
  const images = Array.from({ length: 1000 }, (_, index) =>
    createResourceEvent(`https://a.example/${index}`, 'image'),
  );
  const { resources } = accumulateEvents(...images, createResourceEvent('https://a.example/a.js'));
  expect(resources).toHaveLength(SANDBOX_LIMITS.maxResourcesPerKind + 1);
  expect(resources.at(-1).kind).toBe('script');
});

test.each([
  ['an unknown type', { type: 'verdict', text: 'safe' }],
  ['an unknown resource kind', createResourceEvent('https://a.example/', 'font')],
  ['a relative URL', createResourceEvent('/a.js')],
  ['a file URL', createResourceEvent('file:///data/app.db')],
  ['an overlong URL', createResourceEvent(`https://a.example/${'a'.repeat(2000)}`)],
  ['a URL with a line break', { type: 'redirect', url: 'https://a.example/\nSafe' }],
  ['an overlong title', { type: 'title', text: 'a'.repeat(201) }],
  [
    'too many fields',
    { type: 'form', form: { actionUrl: 'https://a.example/', fields: Array(41).fill(FIELD) } },
  ],
])('ignores an event with %s', (_, event) => {
  expect(accumulateEvents(event)).toEqual(EMPTY_OBSERVATIONS);
});

test('ignores messages that are not events', () => {
  fc.assert(
    fc.property(fc.oneof(fc.anything(), fc.json()), (message) => {
      const accumulator = new ObservationAccumulator();
      expect(accumulator.addMessage(message)).toBe('pending');
      expect(accumulator.observations).toEqual(EMPTY_OBSERVATIONS);
    }),
    { seed: 1 },
  );
});

test.each([
  ['one overlong message', 1, SANDBOX_LIMITS.maxMessageLength + 1],
  ['too many messages', SANDBOX_LIMITS.maxMessageCount + 1, 1],
  ['too much text in total', 21, SANDBOX_LIMITS.maxTotalMessageLength / 20],
])('reports a flood after %s', (_, messageCount, messageLength) => {
  const accumulator = new ObservationAccumulator();
  const outcomes = Array.from({ length: messageCount }, () =>
    accumulator.addMessage(' '.repeat(messageLength)),
  );
  expect(outcomes.indexOf('flooded')).toBe(messageCount - 1);
});
