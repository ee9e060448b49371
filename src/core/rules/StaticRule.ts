import type { Finding, FindingCategory, Severity } from '../model/finding';
import type { ParsedUrl } from '../url/ParsedUrl';
import type { AnalyzedUrl } from './analysis/analyzeUrl';
import type { EmbeddedLink } from './wrappers/findEmbeddedLinks';

/** A finding without the fields that its rule supplies. It may override the rule's severity. */
export type RuleMatch = Omit<Finding, 'ruleId' | 'category' | 'severity'> & { severity?: Severity };

export interface EmbeddedScan extends EmbeddedLink {
  /** Where `destination` leads after its own wrappers are removed. */
  finalUrl: ParsedUrl;
  isSafe: boolean;
}

export interface StaticRule {
  id: string;
  category: FindingCategory;
  severity: Severity;
  evaluateUrl(link: AnalyzedUrl, embeddedScans: EmbeddedScan[]): RuleMatch | undefined;
}
