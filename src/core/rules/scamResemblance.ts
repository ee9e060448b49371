import { extractFeatures, isClassifiable } from '../classifier/extractFeatures';
import { computeLogit, type Model } from '../classifier/model';
import type { StaticRule } from './StaticRule';

/** The model is a parameter so that training and evaluation can run the rules with other weights. */
export function createScamResemblanceRule(getModel: () => Model): StaticRule {
  return {
    id: 'scam-resemblance',
    category: 'structure',
    severity: 'medium',
    evaluateUrl(link) {
      if (!isClassifiable(link)) return undefined;
      const model = getModel();
      if (computeLogit(model, extractFeatures(link)) <= model.threshold) return undefined;
      return {
        title: 'Resembles known scam links',
        detail:
          'The way this address is put together resembles known scam links. This is a statistical estimate, and it is sometimes wrong.',
        reason: 'This address resembles known scam links.',
        minimumVerdict: 'suspicious',
      };
    },
  };
}
