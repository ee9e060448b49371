import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { EmptyState, type EmptyStateProps } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import type { Scan } from '../../../core/model/scan';

export function TabPlaceholder(props: EmptyStateProps): ReactElement {
  return (
    <Card>
      <EmptyState isCompact {...props} />
    </Card>
  );
}

interface UnvisitedPlaceholderProps {
  scan: Scan;
  icon: IconName;
  /** Completes "A full scan shows …". */
  subject: string;
}

/** For a tab that needs a visit to the page, when there has been none. */
export function UnvisitedPlaceholder({ scan, icon, subject }: UnvisitedPlaceholderProps): ReactElement {
  if (scan.status === 'running') {
    return <TabPlaceholder icon="hourglass" title="Still checking" message={`You’ll soon see ${subject}.`} />;
  }
  if (scan.kind === 'static' || scan.status === 'queued') {
    return (
      <TabPlaceholder icon={icon} title="Not checked yet" message={`Run a full scan to see ${subject}.`} />
    );
  }
  return (
    <TabPlaceholder
      icon={icon}
      tone="neutral"
      title="The page wasn’t reached"
      message={`This scan can’t show ${subject}.`}
    />
  );
}
