import type { ReactElement } from 'react';
import type { ScanDetails } from '../../../core/model/scan';
import { FindingList } from './FindingList';
import { filterFindings } from './tabDefinitions';
import { TabPlaceholder } from './TabPlaceholder';

export function StaticTab({ details }: { details: ScanDetails }): ReactElement {
  const findings = filterFindings(details.findings, 'structure');
  if (findings.length > 0) return <FindingList findings={findings} />;
  return (
    <TabPlaceholder
      icon="checkmark-circle"
      tone="safe"
      title="The address looks ordinary"
      message="No lookalike names, hidden redirects or other tricks were found in it."
    />
  );
}
