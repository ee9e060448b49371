import { summarizeWeek } from './weekActivity';

const NOW = new Date(2027, 0, 3, 0, 30).getTime();

function createRow(day, sourceApp, checkedCount, warningCount) {
  return { day, sourceApp, checkedCount, warningCount, lastCheckedAt: 0 };
}

test('a week has seven local days that end today, summed over apps', () => {
  const rows = [
    createRow('2026-12-28', 'a', 4, 0),
    createRow('2027-01-03', 'a', 2, 1),
    createRow('2027-01-03', 'b', 3, 0),
  ];

  const { days } = summarizeWeek(rows, NOW);

  expect(days.map(({ checkedCount }) => checkedCount)).toEqual([4, 0, 0, 0, 0, 0, 5]);
});

test('the totals leave out days outside the week', () => {
  const rows = [
    createRow('2026-12-27', 'a', 9, 9),
    createRow('2027-01-01', 'a', 2, 1),
    createRow('2027-01-04', 'a', 9, 9),
  ];

  expect(summarizeWeek(rows, NOW)).toMatchObject({ checkedCount: 2, warningCount: 1 });
});
