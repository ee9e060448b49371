import type { Finding } from '../../model/finding';
import { evaluateStaticRules } from '../../rules/evaluateStaticRules';
import { isSameSite } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';
import type { Resource } from '../ResourceSet';

/** A scam can hide behind a harmless address by filling the page with one frame. Pages with ads have several. */
export function evaluateFrames(resources: Resource[], pageUrl: ParsedUrl): Finding[] {
  const [frame, ...otherFrames] = resources.filter(({ kind }) => kind === 'frame');
  if (!frame || otherFrames.length > 0 || isSameSite(frame.url, pageUrl)) return [];
  const imitatedBrand = evaluateStaticRules(frame.url).findings.find(
    ({ severity, evidence }) => severity === 'high' && evidence?.imitatedBrand,
  )?.evidence?.imitatedBrand;
  if (!imitatedBrand) return [];
  return [
    {
      category: 'page',
      ruleId: 'imitation-frame',
      severity: 'high',
      title: `Shows a site that imitates ${imitatedBrand.name}`,
      detail: `What you would see comes from ${frame.url.hostname}. The real site is ${imitatedBrand.domain}.`,
      reason: 'This page shows a fake site inside itself.',
      evidence: { url: frame.url.href, imitatedBrand },
    },
  ];
}
