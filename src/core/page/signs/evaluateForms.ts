import type { Finding } from '../../model/finding';
import { getSite, isPrivateHost, isSameSite } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { parseUrl } from '../../url/parseUrl';
import { findChatBotUrl } from '../html/inlineScripts';
import type { PageObservations } from '../PageObservations';
import type { ResourceSet } from '../ResourceSet';
import { classifyFields, type RequestedData } from './classifyFields';
import { findBrandClaim, type PageIdentity } from './findBrandClaim';
import { isEstablishedSite } from './isEstablishedSite';

/** The most sensitive first. */
const DATA_LABELS: Record<RequestedData, string> = {
  recoveryPhrase: 'wallet’s recovery phrase',
  card: 'card details',
  password: 'password',
  oneTimeCode: 'verification code',
  username: 'sign-in details',
};

/** Identity and payment providers that receive other sites' forms. */
const PROVIDER_HOST_PATTERN =
  /(?:^|\.)(?:(?:auth0|okta|onelogin|pingone|b2clogin|ciamlogin|microsoftonline|amazoncognito|duosecurity|myshopify|shopify|stripe|paypal|adyen|braintreegateway|checkout|worldpay|cybersource|mollie|klarna|squareup|razorpay|payu|sagepay|recurly|chargebee)\.com|authorize\.net|redsys\.es)$/;

/** Services that forward a form to anyone who signs up. No legitimate site sends them a password. */
const COLLECTOR_HOST_PATTERN =
  /(?:^|\.)(?:api\.telegram\.org|discord(?:app)?\.com|(?:docs|script)\.google\.com|formspree\.io|formsubmit\.co|getform\.io|submit-form\.com|web3forms\.com|formcarry\.com|webhook\.site|pipedream\.net)$/;

const RECOVERY_PHRASE_FINDING: Finding = {
  category: 'page',
  ruleId: 'recovery-phrase-form',
  severity: 'high',
  title: 'Asks for a recovery phrase',
  detail:
    'Whoever has a crypto wallet’s recovery phrase can empty the wallet. No real service asks for it on a web page.',
  reason: 'This page asks for your wallet’s recovery phrase.',
};

interface FormPage extends PageIdentity, Pick<PageObservations, 'forms'> {
  resources: ResourceSet;
}

/** Judges what a page's forms ask for, under whose name, and where they send it. */
export function evaluateForms(page: FormPage, url: ParsedUrl): Finding[] {
  const findings: (Finding | null)[] = [];
  const forms = page.forms.map(({ actionUrl, fields }) => ({
    actionUrl,
    requestedData: classifyFields(fields),
  }));
  const mostSensitiveData = (Object.keys(DATA_LABELS) as RequestedData[]).find((kind) =>
    forms.some(({ requestedData }) => requestedData === kind),
  );
  if (mostSensitiveData && !isEstablishedSite(url)) {
    findings.push(checkBrandClaim(page, url, mostSensitiveData));
    if (mostSensitiveData === 'recoveryPhrase') findings.push(RECOVERY_PHRASE_FINDING);
    const chatBotUrl = findChatBotConnection(page.resources);
    if (chatBotUrl && mostSensitiveData !== 'username') {
      findings.push(checkRecipient(chatBotUrl, url, DATA_LABELS[mostSensitiveData]));
    }
  }
  for (const { actionUrl, requestedData } of forms) {
    if (!requestedData || requestedData === 'username') continue;
    const label = DATA_LABELS[requestedData];
    findings.push(checkRecipient(actionUrl, url, label), checkEncryption(actionUrl, url, label));
  }
  return findings.filter((finding) => finding !== null);
}

function findChatBotConnection(resources: ResourceSet): string | undefined {
  return resources
    .listResources()
    .map(({ kind, url }) => (kind === 'connection' ? findChatBotUrl(url.href) : undefined))
    .find(Boolean);
}

function checkBrandClaim(page: PageIdentity, url: ParsedUrl, requestedData: RequestedData): Finding | null {
  const claim = findBrandClaim(page, url, requestedData === 'card');
  if (!claim) return null;
  const isExplicit = claim.strength === 'explicit';
  const asksForSecret = requestedData !== 'username';
  if (!asksForSecret && !(isExplicit && claim.hasAction)) return null;
  const { name, domain } = claim.brand;
  const label = DATA_LABELS[requestedData];
  return {
    category: 'page',
    ruleId: 'brand-credential-form',
    severity: isExplicit ? 'high' : 'medium',
    ...(isExplicit && asksForSecret && { minimumVerdict: 'malicious' }),
    title: isExplicit ? `Fake ${name} page` : `Uses ${name}’s name`,
    detail: `The page carries ${name}’s name and asks for your ${label}, but it is on ${getSite(url)}. The real site is ${domain}.`,
    reason: `This page ${isExplicit ? `pretends to be ${name}` : `uses ${name}’s name`} and asks for your ${label}.`,
    evidence: { imitatedBrand: { name, domain } },
  };
}

function checkRecipient(action: string, pageUrl: ParsedUrl, label: string): Finding | null {
  const actionUrl = parseUrl(action);
  if (actionUrl ? isSameSite(actionUrl, pageUrl) : !/^mailto:/i.test(action)) return null;
  const isCollector = !actionUrl || COLLECTOR_HOST_PATTERN.test(actionUrl.hostname);
  if (!isCollector && (PROVIDER_HOST_PATTERN.test(actionUrl.hostname) || isEstablishedSite(actionUrl)))
    return null;
  return {
    category: 'page',
    ruleId: 'cross-site-credential-form',
    severity: isCollector || actionUrl.isIp ? 'high' : 'medium',
    title: `Sends your ${label} elsewhere`,
    detail: `What you type goes to ${actionUrl?.hostname ?? 'an email address'}, not to ${getSite(pageUrl)}.`,
    reason: `This page sends your ${label} to another site.`,
    ...(actionUrl && { evidence: { url: actionUrl.href } }),
  };
}

function checkEncryption(action: string, pageUrl: ParsedUrl, label: string): Finding | null {
  const actionUrl = parseUrl(action) ?? pageUrl;
  if (actionUrl.protocol === 'https:') return null;
  return {
    category: 'page',
    ruleId: 'unencrypted-credential-form',
    // A router's or printer's page cannot have a public certificate.
    severity: isPrivateHost(pageUrl) ? 'low' : 'high',
    title: `Sends your ${label} unencrypted`,
    detail: 'The form is sent over plain http, so others on the network could read what you type.',
    reason: `This page sends your ${label} without encryption.`,
  };
}
