import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import type { Scan, ScanDetails } from '../../../core/model/scan';
import type { ScriptExecution, TrackerSummary } from '../../../core/model/visitReport';
import { formatCount } from '../../../core/text/formatCount';
import { DetailRow, FindingList } from './FindingList';
import { filterFindings } from './tabDefinitions';
import { TabPlaceholder, UnvisitedPlaceholder } from './TabPlaceholder';

const SCRIPT_NOTES: Record<ScriptExecution, string | null> = {
  executed: null,
  skipped: 'The page’s scripts were not run. A full scan runs them safely and may find more.',
  failed: 'The page’s scripts were not run to the end, so anything they would add may be missing here.',
  noPage: 'The link didn’t lead to a web page, so there were no scripts to run.',
};

export function TrackersTab({ details: { scan, findings } }: { details: ScanDetails }): ReactElement {
  const pageFindings = filterFindings(findings, 'page', 'script');
  const { report } = scan;
  const trackers = report?.trackers ?? [];
  const scriptNote = report?.finalUrl && SCRIPT_NOTES[report.scriptExecution];
  return (
    <>
      {pageFindings.length > 0 && (
        <Section title="On the page">
          <FindingList findings={pageFindings} />
        </Section>
      )}
      {scriptNote && <Notice tone="neutral" message={scriptNote} />}
      {report?.isBodyTruncated && (
        <Notice tone="neutral" message="This page is very large, so only its start was read." />
      )}
      <FindingList findings={filterFindings(findings, 'tracker', 'ad')} />
      <TrackerGroups trackers={trackers} />
      {trackers.length === 0 && pageFindings.length === 0 && <EmptyTrackers scan={scan} />}
    </>
  );
}

function EmptyTrackers({ scan }: { scan: Scan }): ReactElement {
  if (!scan.report?.finalUrl) {
    return (
      <UnvisitedPlaceholder
        scan={scan}
        icon="eye"
        subject="what the page asks for and who tracks you there"
      />
    );
  }
  return (
    <TabPlaceholder
      icon="eye-off"
      tone="safe"
      title="No trackers found"
      message="The page loads nothing from known tracking or advertising companies."
    />
  );
}

function TrackerGroups({ trackers }: { trackers: TrackerSummary[] }): ReactElement {
  const purposes = [...new Set(trackers.map(({ purpose }) => purpose))];
  return (
    <>
      {purposes.map((purpose) => {
        const group = trackers.filter((tracker) => tracker.purpose === purpose);
        return (
          <Section key={purpose} title={`${purpose} · ${formatCount(group.length, 'company', 'companies')}`}>
            <RowCard>
              {group.map(({ company, hosts, resourceCount }) => (
                <DetailRow
                  key={company}
                  title={company}
                  badge={<Badge label={formatCount(resourceCount, 'request')} tone="neutral" />}
                  description={hosts.join(', ')}
                />
              ))}
            </RowCard>
          </Section>
        );
      })}
    </>
  );
}
