import { createFinding } from '../../../test/support/createFinding';
import { getLeadingFinding, sortFindings } from './rankFindings';

test('findings sort by weight, and equal weights keep their order', () => {
  const findings = [
    createFinding({ ruleId: 'first-low', severity: 'low' }),
    createFinding({ ruleId: 'high', severity: 'high' }),
    createFinding({ ruleId: 'second-low', severity: 'low' }),
  ];

  expect(sortFindings(findings).map((finding) => finding.ruleId)).toEqual([
    'high',
    'first-low',
    'second-low',
  ]);
});

test('a finding that forces Malicious leads over a high one', () => {
  const forcingFinding = createFinding({ severity: 'high', minimumVerdict: 'malicious' });

  expect(getLeadingFinding([createFinding({ severity: 'high' }), forcingFinding])).toBe(forcingFinding);
});

test('hygiene and info findings never lead', () => {
  const findings = [
    createFinding({ category: 'header', severity: 'low' }),
    createFinding({ severity: 'info' }),
  ];

  expect(getLeadingFinding(findings)).toBeUndefined();
});
