// The corpus has no benign link of the kinds that messages carry, so a model trained on it alone learns that
// "login", "bank" and random tokens mean phishing, as do free hosting and words like "apple".
// These examples put such shapes on the names of benign training domains.
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import { DEVELOPMENT_FOLDS, getFold, type CorpusRow } from './corpus';
import { createRandom, type Random } from './createRandom';

const SYNTHETIC_SOURCE = 'synthetic';

const SEED = 2;

const HEX_ALPHABET = '0123456789abcdef';
const BASE62_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** `{name}` in a template is replaced by one of these words. */
const WORD_LISTS: Record<string, string> = {
  service:
    'www www www app my account accounts login secure online portal auth sso id signin members customer billing pay ' +
    'payments booking patient track tracking orders support help service mail webmail banking ebanking mein mon mi kunden ' +
    'digital idp kundenportal kundencenter espace-client moncompte clientes areaclienti minha mijn moj',
  mail: 'click clicks links link email e em t go trk track view news mail info ablink',
  action:
    'login login signin sign-in logon auth account myaccount verify verify-email confirm activate reset reset-password ' +
    'password forgot unsubscribe preferences invoice billing pay payment checkout order orders track tracking status ' +
    'booking appointment invite share receipt survey anmelden konto connexion compte acceso cuenta entrar accedi inloggen ' +
    'Login SignIn LogOn ResetPassword ForgotPassword login_form user_login otp authorize session index detail view',
  area:
    'account user users auth customer portal app secure member public web en de fr es v1 api online personal s p r ' +
    'sso idp oauth2 identity home main default services client patient student parent Account Portal Pages ui jsp ver2 cas',
  extension: 'aspx aspx jsp do html php',
  parameter:
    'token token id code key t ref hash session uid order number c lang action requestId returnTo step source',
  sector:
    'bank bank banking cu fcu credit creditunion federal savings trust financial insurance pay health medical clinic energy post express ' +
    'accounting accountants finance security services',
  qualifier: 'group online city nord west berlin paris madrid milano',
  commonWord: 'apple chase orange target visa steam square phantom ledger spectrum vanguard outlook ups line',
  hostingSuffix: 'github.io pages.dev vercel.app netlify.app wixsite.com blogspot.com web.app',
  provider: 'paypal stripe klarna google microsoft apple facebook',
  personalPage: 'about blog portfolio projects photos rsvp events menu contact resume',
  shortSuffix: 'co me ly to io it in gl gd link app us ms st',
  countrySuffix: 'cn com.cn jp co.jp co.kr com.tw in co.id com.br com.mx es it fr de pl ru com.tr vn co.za',
};

const TEMPLATES = [
  '{service}.{domain}/',
  '{service}.{domain}/{action}',
  '{service}.{domain}/{area}/{action}',
  '{service}.{domain}/{area}/{action}.{extension}',
  '{service}.{domain}/{action}?{parameter}={token}',
  '{service}.{domain}/{area}/{action}?{parameter}={token}&{parameter}={token}',
  '{service}.{domain}/{area}/{action}.{extension}?{parameter}={token}',
  '{service}.{domain}/{action}?{parameter}={area}',
  '{service}.{domain}/{area}/{area}/{action}',
  '{service}.{domain}/{area}/{action}/{action}?{parameter}={action}',
  '{service}.{domain}/{signOnPath}',
  '{service}.{name}-{qualifier}.{countrySuffix}/{action}',
  '{service}.{name}.{countrySuffix}/{area}/{action}?{parameter}={token}',
  '{service}{number}.{domain}/{area}{number}/{area}/{action}.{extension}',
  '{service}.{domain}/{action}/{token}',
  '{service}.{domain}/{area}/{token}/{action}',
  '{tenant}.{domain}/{area}/{action}?{parameter}={token}',
  '{tenant}.{service}.{domain}/?{parameter}={action}',
  '{service}.{name}{sector}.{suffix}/{action}',
  '{service}.{name}{sector}.{suffix}/{area}/{action}',
  '{name}-{sector}.{suffix}/',
  'www.{name}.{countrySuffix}{path}',
  'www.{commonWord}-{name}.{suffix}{path}',
  '{name}.{hostingSuffix}/{personalPage}',
  '{shortName}.{shortSuffix}/{shortToken}',
  '{mail}.{domain}/{trackerPath}',
  '{mail}.{mail}.{domain}/{trackerPath}',
  '{tenant}.{domain}/{trackerPath}',
];

/** The paths that mail services use for click tracking on their customers' own domains. */
const TRACKER_PATHS = [
  'ls/click?upn=u001.{longToken}',
  'wf/click?upn={longToken}',
  '?qs={hexToken}{hexToken}',
  'c/{longToken}',
  'e/c/{longToken}/{hexToken}',
  'ss/c/u001.{longToken}/{shortToken}',
  'f/a/{shortToken}~~/{longToken}',
  'u/click?_t={hexToken}&_m={hexToken}',
  'r/?id={shortToken}',
];

/** The account pages of widely installed software, from Shibboleth and Keycloak to WordPress, phpBB and Moodle. */
const SIGN_ON_PATHS = [
  'idp/profile/SAML2/Redirect/SSO?execution=e1s1',
  'auth/realms/{shortName}/protocol/openid-connect/auth?client_id={area}',
  'realms/{shortName}/login-actions/action-token?key={longToken}',
  'cas/login?service={area}',
  'adfs/ls/?SAMLRequest={longToken}',
  '{area}/XUI/#login',
  'wp-login.php?action=rp&key={longToken}&login={shortName}',
  'wp-admin/post.php?post={number}&action=edit',
  'ucp.php?mode={action}',
  'login/index.php',
  '{action}/{provider}',
  '{area}/{provider}/callback?code={token}',
  'index.php?route=account/{action}',
];

function createText(random: Random, alphabet: string, minLength: number, maxLength: number): string {
  const length = minLength + random.nextInteger(maxLength - minLength + 1);
  return Array.from({ length }, () => alphabet.charAt(random.nextInteger(alphabet.length))).join('');
}

function createValue(placeholder: string, { url }: CorpusRow, random: Random): string {
  const name = url.registrableDomain?.split('.')[0] ?? '';
  switch (placeholder) {
    case 'domain':
      return `${name}.${url.publicSuffix}`;
    case 'name':
      return name;
    case 'shortName':
      return name.replace(/-/g, '').slice(0, 3 + random.nextInteger(4));
    case 'suffix':
      return url.publicSuffix;
    case 'path':
      return url.pathname;
    case 'number':
      return createText(random, '0123456789', 1, 4);
    case 'tenant':
      return `${random.pickItem(['url', 'us', 'eu', 'app', 's', 'p', ''])}{number}`;
    case 'signOnPath':
      return random.pickItem(SIGN_ON_PATHS);
    case 'trackerPath':
      return random.pickItem(TRACKER_PATHS);
    case 'token':
      return random.pickItem(['{hexToken}', '{shortToken}', '{longToken}', String(random.nextInteger(1e9))]);
    case 'hexToken':
      return createText(random, HEX_ALPHABET, 16, 40);
    case 'shortToken':
      return createText(random, BASE62_ALPHABET, 6, 12);
    case 'longToken':
      return createText(random, `${BASE62_ALPHABET}-_`, 20, 90);
    default:
      return random.pickItem(WORD_LISTS[placeholder]!.split(' '));
  }
}

function expandTemplate(template: string, row: CorpusRow, random: Random): string {
  return template.replace(/\{(\w+)\}/g, (_, placeholder: string) => {
    const value = createValue(placeholder, row, random);
    return placeholder === 'path' ? value : expandTemplate(value, row, random);
  });
}

export function synthesizeMessageLinks(rows: CorpusRow[], linkCount: number): CorpusRow[] {
  const random = createRandom(SEED);
  const baseRows = rows.filter(
    ({ isPhishing, url }) => !isPhishing && url.registrableDomain && !url.isPrivateSuffix,
  );
  return Array.from({ length: linkCount }).flatMap(() => {
    const baseRow = random.pickItem(baseRows);
    const url = normalizeUrl(expandTemplate(random.pickItem(TEMPLATES), baseRow, random));
    if (!url || !DEVELOPMENT_FOLDS.includes(getFold(url))) return [];
    // The link repeats the name and path of `baseRow`, so it must be held out whenever that row is.
    return [{ url, source: SYNTHETIC_SOURCE, isPhishing: false, fold: baseRow.fold, isSynthetic: true }];
  });
}
