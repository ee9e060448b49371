import { BURST_GAP_MS, BurstWindow, MAX_BURST_DURATION_MS } from './BurstWindow';

function getBurstIndexes(times) {
  const burstWindow = new BurstWindow();
  return times.map((time) => burstWindow.recordEvent(time));
}

test('a gap starts a new burst', () => {
  expect(getBurstIndexes([0, 100, 200, 200 + BURST_GAP_MS])).toEqual([0, 1, 2, 0]);
});

test('a steady stream starts a new burst after the maximum duration', () => {
  const times = Array.from({ length: MAX_BURST_DURATION_MS / 1000 + 1 }, (_, index) => index * 1000);

  expect(getBurstIndexes(times).at(-1)).toBe(0);
});

test('a clock that was set back starts a new burst', () => {
  expect(getBurstIndexes([50_000, 1_000])).toEqual([0, 0]);
});
