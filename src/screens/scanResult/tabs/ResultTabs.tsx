import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Reveal } from '../../../components/Reveal';
import type { ScanDetails } from '../../../core/model/scan';
import type { ResultSummary } from '../../../core/result/summarizeResult';
import { isFlaggedVerdict } from '../../../core/scoring/displayedVerdict';
import { spacing } from '../../../theme';
import { HeadersTab } from './HeadersTab';
import { IocHitsTab } from './IocHitsTab';
import { RedirectsTab } from './RedirectsTab';
import { StaticTab } from './StaticTab';
import { getFindingTab, isWarningFinding, type TabName } from './tabDefinitions';
import { TabStrip } from './TabStrip';
import { TrackersTab } from './TrackersTab';

const TAB_PANELS: Record<TabName, ComponentType<{ details: ScanDetails }>> = {
  Static: StaticTab,
  Redirects: RedirectsTab,
  Headers: HeadersTab,
  Trackers: TrackersTab,
  'IOC hits': IocHitsTab,
};

/** The tab that explains the verdict, or shows the visit. */
function getDefaultTab({ verdict, leadingFinding, details }: ResultSummary): TabName {
  if (leadingFinding && (isFlaggedVerdict(verdict) || isWarningFinding(leadingFinding)))
    return getFindingTab(leadingFinding);
  return details.scan.status === 'running' || details.hops.length > 0 ? 'Redirects' : 'Static';
}

export function ResultTabs({ summary }: { summary: ResultSummary }): ReactElement {
  const [chosenTab, setChosenTab] = useState<TabName>();
  const activeTab = chosenTab ?? getDefaultTab(summary);
  const Panel = TAB_PANELS[activeTab];
  const warningTabs = summary.details.findings.filter(isWarningFinding).map(getFindingTab);
  return (
    <>
      <TabStrip activeTab={activeTab} warningTabs={warningTabs} onSelect={setChosenTab} />
      <Reveal key={activeTab} style={styles.panel}>
        <Panel details={summary.details} />
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
});
