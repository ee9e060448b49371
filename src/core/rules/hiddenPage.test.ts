import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

test.each([
  ['garage.example/wp-content/plugins/x/signin.php', 'wp-content'],
  ['garage.example/blog/wp-includes/js/index.html', 'wp-includes'],
  ['garage.example/wp-admin/css/mail/', 'wp-admin'],
  ['garage.example/.well-known/pki-validation/parcel/', '.well-known'],
  ['garage.example/components/com_contact/bank/', 'components/com_contact'],
])('names the system directory in %s', (link, directoryName) => {
  expect(findFinding(link, 'hidden-page').detail).toContain(`“${directoryName}”`);
});

test('forces Suspicious', () => {
  expect(getVerdict('garage.example/wp-includes/login.php')).toBe('suspicious');
});

test.each([
  'garage.example/wp-content/uploads/2026/03/prices.html',
  'garage.example/wp-content/themes/plain/logo.png',
  'garage.example/wp-admin/post.php?post=12',
  'garage.example/.well-known/openid-configuration',
])('ignores the ordinary use of such a directory: %s', (link) => {
  expect(findFinding(link, 'hidden-page')).toBeUndefined();
});

test('ignores a listed site', () => {
  expect(findFinding('github.com/a/b/blob/main/wp-includes/user.php', 'hidden-page')).toBeUndefined();
});
