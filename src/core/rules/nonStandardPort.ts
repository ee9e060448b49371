import type { StaticRule } from './StaticRule';

export const nonStandardPortRule: StaticRule = {
  id: 'non-standard-port',
  category: 'structure',
  severity: 'low',
  evaluateUrl({ url }) {
    if (url.port === '') return undefined;
    return {
      title: 'Unusual port',
      detail: `The link connects to port ${url.port}. Public websites rarely need a port number.`,
      reason: 'This link connects in an unusual way.',
    };
  },
};
