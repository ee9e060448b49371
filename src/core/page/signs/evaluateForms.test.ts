import { assessFindings } from '../../scoring/assessFindings';
import { parseUrl } from '../../url/parseUrl';
import { parsePage } from '../html/parsePage';
import { evaluateForms } from './evaluateForms';

const LOGIN_FIELDS = '<input name="email"><input type="password">';
const CARD_FIELDS = '<input name="cardNumber"><input name="cvv">';

function createLink(rel, href) {
  return `<link rel="${rel}" href="${href}">`;
}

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
  ['a card form', createPage('DHL - Pay redelivery fee', '', CARD_FIELDS)],
  ['a password in a text field', createPage('PayPal Login', '', '<input placeholder="Password">')],
  [
    'the name only in its logo’s file name',
    createPage('Sign in', '<img src="a/microsoft_logo_ee5c8d9f.svg?v=2">'),
  ],
  ['a logo file named for a word', createPage('Sign in', '<img src="chase-logo-white@2x.png" alt="logo">')],
  ['the name only in its first image’s alt text', createPage('Login', '<img src="a.png" alt="Netflix">')],
  [
    'the brand’s own favicon',
    createPage('Sign in', createLink('shortcut icon', 'https://www.paypalobjects.com/a.ico')),
  ],
  [
    'the brand’s own stylesheet',
    createPage('Online Banking', createLink('stylesheet', '//www.wellsfargo.com/a.css')),
  ],
  [
    'a slogan and the brand’s favicon',
    createPage('Netflix - Watch TV Shows', createLink('icon', '//netflix.com/a.ico')),
  ],
  [
    'a slogan, the logo and a sign-in heading',
    createPage('Netflix - Watch TV Shows', `${createLogo('Netflix')}<h1>Sign In</h1>`),
  ],
  ['a slogan and a card form', createPage('USPS - Priority Mail Express', '', CARD_FIELDS)],
  ['Cyrillic letters in the name', createPage('\u0420ay\u0420al Login')],
  ['an SVG before its title', `<svg></svg>${createPage('PayPal Login')}`],
  ['a Spanish card form', createPage('Correos - Pago', '', '<input placeholder="Número de tarjeta">')],
  ['a German card form', createPage('DHL Zahlung', '', '<input placeholder="Kartennummer">')],
  [
    'a card form known by its expiry field',
    createPage('Netflix', '', '<input name="n"><input placeholder="MM/YY">'),
  ],
  ['a one-time code field', createPage('PayPal - Verify your identity', '', '<input name="otp">')],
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
  ['a card network’s logo', createPage('Checkout', createLogo('Visa'), CARD_FIELDS)],
  ['a PayPal logo over its card form', createPage('Checkout', createLogo('PayPal'), CARD_FIELDS)],
  [
    'an icon on a Google button',
    createPage('Login', `<button>${createLogo('Google')} <span>Google</span></button>`),
  ],
  ['a social logo below its form', createPage('My account') + createLogo('Facebook')],
  ['a provider’s logo after its own', createPage('Login', `<img src="/logo.png">${createLogo('Microsoft')}`)],
  [
    'a provider’s stylesheet',
    createPage('Login', createLink('stylesheet', 'https://accounts.google.com/gsi/style')),
  ],
  [
    'a favicon on its shop platform',
    createPage('Login', createLink('icon', 'https://cdn.shopify.com/s/favicon.png')),
  ],
  [
    'a search box that suggests a seed phrase',
    createPage('Tips', '', '<input name="q" placeholder="Try seed phrase">'),
  ],
  [
    'a boarding pass field',
    createPage('Check in', '', '<input placeholder="Boarding pass">', 'https://other.example/'),
  ],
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
  [
    'a phone number as the first step',
    createPage('WhatsApp Login', '', '<input type="tel">'),
    'brand-credential-form',
    'high',
  ],
  [
    'a shop’s page titled with a brand alone',
    createPage('Apple', createLogo('Green Basket')),
    'brand-credential-form',
    'medium',
  ],
  [
    'a password beside a script that calls a chat bot',
    createPage('Log in', '<script>fetch(`https://api.telegram.org/bot${token}/sendMessage`)</script>'),
    'cross-site-credential-form',
    'high',
  ],
])('%s is a finding', async (_name, html, ruleId, severity) => {
  expect(await evaluateHtml(html)).toMatchObject([{ ruleId, severity }]);
});
