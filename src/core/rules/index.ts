import type { Model } from '../classifier/model';
import { abusedTopLevelDomainRule } from './abusedTopLevelDomain';
import { brandImpersonationRule } from './brandImpersonation';
import { brandNameRule } from './brandName';
import { deepSubdomainRule } from './deepSubdomain';
import { disguisedIpRule } from './disguisedIp';
import { embeddedDomainRule } from './embeddedDomain';
import { excessiveNestingRule } from './excessiveNesting';
import { executableDownloadRule } from './executableDownload';
import { hiddenPageRule } from './hiddenPage';
import { hostKeywordRule } from './hostKeyword';
import { internationalHostRule } from './internationalHost';
import { ipHostRule } from './ipHost';
import { longUrlRule } from './longUrl';
import { lookalikeRule } from './lookalike';
import { nonStandardPortRule } from './nonStandardPort';
import { pathKeywordRule } from './pathKeyword';
import { randomDomainRule } from './randomDomain';
import { redirectParameterRule } from './redirectParameter';
import { redirectWrapperRule } from './redirectWrapper';
import { createScamResemblanceRule } from './scamResemblance';
import { sharedHostingRule } from './sharedHosting';
import { shortenerRule } from './shortener';
import { shortenerRedirectRule } from './shortenerRedirect';
import type { StaticRule } from './StaticRule';
import { userInfoRule } from './userInfo';

/**
 * Among findings of equal weight the first is shown as the reason, so the most explanatory rules come first.
 * Training passes null for `getModel` to leave the classifier out.
 */
export function createStaticRules(getModel: (() => Model) | null): StaticRule[] {
  return [
    lookalikeRule,
    embeddedDomainRule,
    brandImpersonationRule,
    userInfoRule,
    internationalHostRule,
    ipHostRule,
    disguisedIpRule,
    executableDownloadRule,
    sharedHostingRule,
    hiddenPageRule,
    excessiveNestingRule,
    ...(getModel ? [createScamResemblanceRule(getModel)] : []),
    hostKeywordRule,
    redirectParameterRule,
    brandNameRule,
    pathKeywordRule,
    abusedTopLevelDomainRule,
    randomDomainRule,
    shortenerRule,
    deepSubdomainRule,
    nonStandardPortRule,
    longUrlRule,
    redirectWrapperRule,
    shortenerRedirectRule,
  ];
}
