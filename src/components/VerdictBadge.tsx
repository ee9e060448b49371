import type { ReactElement } from 'react';
import type { Verdict } from '../core/model/scan';
import { VERDICT_LABELS } from '../core/text/verdictLabels';
import { Badge } from './Badge';
import { VERDICT_STYLES } from './verdictStyles';

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactElement {
  return <Badge label={VERDICT_LABELS[verdict]} tone={VERDICT_STYLES[verdict].tone} />;
}
