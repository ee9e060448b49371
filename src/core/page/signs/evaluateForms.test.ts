import { assessFindings } from '../../scoring/assessFindings';
import { parseUrl } from '../../url/parseUrl';
import { parsePage } from '../html/parsePage';
import { evaluateForms } from './evaluateForms';

const LOGIN_FIELDS = '<input name="email"><input type="password">';

function createLogo(alt) {
  return `<img class="logo" alt="${alt}">`;
}

function createPage(title, body = '', fields = LOGIN_FIELDS, action = '') {
  return `<title>${title}</title>${body}<form action="${action}">${fields}</form>`;
}

async function evaluateHtml(html, link = 'https://green-basket.example/page') {
  const url = parseUrl(link);
  return evaluateForms(await parsePage(html, url), url);
}

test.each([
  ['a sign-in title', createPage('Log in to your PayPal account')],
  ['the bare name', createPage('Netflix')],
  ['a title in two parts', createPage('Facebook – log in or sign up')],
  ['a name that is also a word', createPage('Sign in with your Apple ID')],
  ['a name of several words', createPage('Sign On to View Your Personal Accounts | Wells Fargo')],
  ['a product name', createPage('Sign in to Office 365')],
  ['a German title', createPage('Loggen Sie sich bei PayPal ein')],
  ['a Japanese title', createPage('Amazonサインイン')],
  ['a zero-width character in the name', createPage('Pay&#8203;Pal® Login')],
  [
    'a generic title and the logo',
    createPage('Sign in to your account', `${createLogo('Microsoft')}<h1>Sign in</h1>`),
  ],
  ['a random title and a heading', createPage('x81 kq', '<h1>Sign in to PayPal</h1>')],
  ['its host name as the title', createPage('green-basket.example', '<h1>Sign in to PayPal</h1>')],
  ['a card form', createPage('DHL - Pay redelivery fee', '', '<input name="cardNumber"><input name="cvv">')],
  ['a password in a text field', createPage('PayPal Login', '', '<input placeholder="Password">')],
])('a copy of a brand’s page with %s is Malicious', async (_name, html) => {
  expect(assessFindings(await evaluateHtml(html)).verdict).toBe('malicious');
});

test.each([
  ['a Google button', createPage('Log in', '<h1>Log in</h1><h2>Sign in with Google</h2>')],
  ['only a Google heading', createPage('Log in', '<h2>Sign in with your Google account</h2>')],
  ['a PayPal button', createPage('Checkout', '<h2>Pay with PayPal</h2>', '<input autocomplete="cc-number">')],
  [
    'a provider’s logo below its heading',
    createPage('Sign in', `<h1>Welcome back</h1>${createLogo('Google logo')}`),
  ],
  ['a payment method’s heading', createPage('Checkout', '<h1>Payment</h1><h2>PayPal account</h2>')],
  ['several providers’ logos', createPage('Sign in', createLogo('Google') + createLogo('Facebook'))],
  [
    'a story about a brand',
    createPage('PayPal raises its fees again', '<h1>PayPal raises its fees again</h1><h2>PayPal login</h2>'),
  ],
  ['a guide to a brand’s sign-in', createPage('How to log in to PayPal', '<h1>How to log in to PayPal</h1>')],
  ['a category named for a brand', createPage('Apple | Green Basket', '<h1>Apple</h1>')],
  ['a newsletter box under a brand’s name', createPage('Netflix', '', '<input type="email">')],
  ['a gift card field', createPage('Amazon', '', '<input name="gift_card_number">')],
  [
    'a form for its own subdomain',
    createPage('Log in', '', LOGIN_FIELDS, 'https://id.green-basket.example/'),
  ],
  [
    'a form for an identity provider',
    createPage('Log in', '', LOGIN_FIELDS, 'https://basket.eu.auth0.com/login'),
  ],
  [
    'a form for a payment provider',
    createPage('Pay', '', '<input name="cvc">', 'https://secure.authorize.net/pay'),
  ],
  ['a form that a script handles', createPage('Log in', '', LOGIN_FIELDS, 'javascript:void(0)')],
])('an ordinary page with %s has no finding', async (_name, html) => {
  expect(await evaluateHtml(html)).toEqual([]);
});

test('a brand’s page on its own site has no finding', async () => {
  expect(
    await evaluateHtml(createPage('Log in to your PayPal account'), 'https://www.paypal.com/signin'),
  ).toEqual([]);
});

test('a brand’s page that a customer publishes on a well-known host is Malicious', async () => {
  const findings = await evaluateHtml(
    createPage('Sign in - Google Accounts'),
    'https://sites.google.com/view/a',
  );

  expect(assessFindings(findings).verdict).toBe('malicious');
});

test('a company’s own Outlook server stays Safe', async () => {
  const findings = await evaluateHtml(createPage('Outlook'), 'https://mail.green-basket.example/owa/');

  expect(assessFindings(findings).verdict).toBe('safe');
});

test.each([
  [
    'the first step of a brand’s sign-in',
    createPage('Sign in - Google Accounts', '', '<input type="email">'),
    'brand-credential-form',
    'high',
  ],
  [
    'a brand’s name before a slogan',
    createPage('Netflix - Watch TV Shows Online'),
    'brand-credential-form',
    'medium',
  ],
  [
    'a password sent to another site',
    createPage('Log in', '', LOGIN_FIELDS, 'https://other.example/'),
    'cross-site-credential-form',
    'medium',
  ],
  [
    'a password sent to a chat bot',
    createPage('Log in', '', LOGIN_FIELDS, 'https://api.telegram.org/bot1/send'),
    'cross-site-credential-form',
    'high',
  ],
  [
    'a password sent by email',
    createPage('Log in', '', LOGIN_FIELDS, 'mailto:a@b.test'),
    'cross-site-credential-form',
    'high',
  ],
  [
    'a password sent over http',
    createPage('Log in', '', LOGIN_FIELDS, 'http://green-basket.example/'),
    'unencrypted-credential-form',
    'high',
  ],
  [
    'a recovery phrase',
    createPage('Sync', '', '<textarea placeholder="Recovery phrase"></textarea>'),
    'recovery-phrase-form',
    'high',
  ],
])('%s is a finding', async (_name, html, ruleId, severity) => {
  expect(await evaluateHtml(html)).toMatchObject([{ ruleId, severity }]);
});
