import type { Finding } from '../../src/core/model/finding';

export function createFinding(fields: Partial<Finding>): Finding {
  return {
    category: 'structure',
    ruleId: 'rule',
    severity: 'low',
    title: 'Title',
    detail: 'Detail.',
    reason: 'Reason.',
    ...fields,
  };
}
