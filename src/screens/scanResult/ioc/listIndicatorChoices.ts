import { getIndicatorWarning } from '../../../core/ioc/getIndicatorWarning';
import { parseIndicator } from '../../../core/ioc/parseIndicator';
import type { Indicator, IocType } from '../../../core/model/ioc';
import type { ParsedUrl } from '../../../core/url/ParsedUrl';

export interface IndicatorChoice {
  label: string;
  indicator: Indicator;
  warning: string | null;
}

/** The valid entries that would match `url`, from the broadest to the narrowest. */
export function listIndicatorChoices(url: ParsedUrl): IndicatorChoice[] {
  const candidates: [label: string, type: IocType, value: string][] = [
    url.isIp
      ? ['This IP address', 'ip', url.hostname]
      : ['Whole domain', 'domain', url.registrableDomain ?? url.hostname],
  ];
  if (url.subdomain !== '' && url.subdomain !== 'www')
    candidates.push(['This subdomain', 'domain', url.hostname]);
  candidates.push(['Only this URL', 'url', url.href]);
  return candidates.flatMap(([label, type, value]) => {
    const result = parseIndicator(value, type);
    return 'indicator' in result
      ? [{ label, indicator: result.indicator, warning: getIndicatorWarning(result.indicator) }]
      : [];
  });
}

/** The broadest choice that spares ordinary links, or else the narrowest. */
export function getDefaultChoice(choices: IndicatorChoice[]): IndicatorChoice | undefined {
  return choices.find(({ warning }) => warning === null) ?? choices.at(-1);
}
