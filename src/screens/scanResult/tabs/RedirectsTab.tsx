import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import type { ScanDetails } from '../../../core/model/scan';
import { formatCount } from '../../../core/text/formatCount';
import { FindingList } from './FindingList';
import { RedirectTimeline } from './RedirectTimeline';
import { filterFindings } from './tabDefinitions';
import { UnvisitedPlaceholder } from './TabPlaceholder';

export function RedirectsTab({ details }: { details: ScanDetails }): ReactElement {
  const { scan, hops, findings } = details;
  const redirectCount = hops.filter(({ location }) => location !== null).length;
  const restriction = scan.report?.restriction;
  return (
    <>
      {hops.length === 0 ? (
        <UnvisitedPlaceholder scan={scan} icon="git-branch" subject="where this link really leads" />
      ) : (
        <Section title={redirectCount === 0 ? 'No redirects' : formatCount(redirectCount, 'redirect')}>
          <RedirectTimeline details={details} />
        </Section>
      )}
      <FindingList findings={filterFindings(findings, 'redirect')} />
      {restriction && <Notice tone="neutral" message={restriction.explanation} />}
    </>
  );
}
