import type { ReactElement } from 'react';
import { LabelledProgress } from '../../components/LabelledProgress';
import { formatByteCount } from '../../core/text/formatByteCount';
import type { RefreshProgress } from '../../services/feed/FeedRefresh';

/** Each phase fills its own part of one bar, so that the bar never moves back. */
const PHASES = {
  downloading: { label: 'Downloading', start: 0.04, end: 0.35 },
  reading: { label: 'Reading entries', start: 0.35, end: 0.65 },
  saving: { label: 'Saving entries', start: 0.65, end: 1 },
};

export function RefreshProgressView({
  progress: { phase, fraction, receivedBytes },
}: {
  progress: RefreshProgress;
}): ReactElement {
  const { label, start, end } = PHASES[phase];
  return (
    <LabelledProgress
      label={phase === 'downloading' && receivedBytes === 0 ? 'Connecting' : label}
      fraction={start + (fraction ?? 0) * (end - start)}
      detail={receivedBytes > 0 ? formatByteCount(receivedBytes) : ''}
    />
  );
}
