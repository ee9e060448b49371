import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

const SCAM_LINK = 'https://qzvkxw.hjtrplk.cfd/Xk9pQ2mN/';

test('the finding is medium and forces Suspicious', () => {
  expect(findFinding(SCAM_LINK, 'scam-resemblance')).toMatchObject({
    severity: 'medium',
    minimumVerdict: 'suspicious',
  });
});

test('weak signs together never make a link Malicious', () => {
  expect(getVerdict(SCAM_LINK)).toBe('suspicious');
});

test.each([
  'https://bit.ly/Xk9pQ2mN',
  'https://forms.gle/Xk9pQ2mN',
  'https://www.bbc.co.uk/wp-content/paypal/login.php',
  'https://qzvkxw.hjtrplk.test/Xk9pQ2mN/',
])('does not judge an address that is no evidence: %s', (link) => {
  expect(findFinding(link, 'scam-resemblance')).toBeUndefined();
});
