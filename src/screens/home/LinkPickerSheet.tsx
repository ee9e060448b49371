import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { HostText } from '../../components/HostText';
import { ListRow } from '../../components/ListRow';
import { VerdictBadge } from '../../components/VerdictBadge';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { isFlaggedVerdict } from '../../core/scoring/displayedVerdict';
import { formatCount } from '../../core/text/formatCount';
import { splitUrlForDisplay } from '../../core/url/displayUrl';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { useUrlAssessment } from '../../hooks/useScans';

const PAGE_SIZE = 20;

interface LinkPickerSheetProps {
  urls: ParsedUrl[];
  onPick(url: ParsedUrl): void;
  onClose(): void;
}

/** Asks which link of a message to scan, and marks the ones whose address already looks wrong. */
export function LinkPickerSheet({ urls, onPick, onClose }: LinkPickerSheetProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <BottomSheet
      isVisible
      title="Which link?"
      subtitle={`This message has ${formatCount(urls.length, 'link')}. Pick one to check.`}
      onClose={onClose}
    >
      <RowCard>
        {urls.slice(0, visibleCount).map((url) => (
          <LinkOption key={url.href} url={url} onPress={() => onPick(url)} />
        ))}
      </RowCard>
      {urls.length > visibleCount && (
        <Button label="Show more" variant="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </BottomSheet>
  );
}

function LinkOption({ url, onPress }: { url: ParsedUrl; onPress(): void }): ReactElement {
  const verdict = useUrlAssessment(url).data?.verdict;
  const warning = verdict && isFlaggedVerdict(verdict) ? verdict : undefined;
  return (
    <ListRow
      {...(warning ? VERDICT_STYLES[warning] : { icon: 'link' })}
      title={<HostText url={url} />}
      subtitle={
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {splitUrlForDisplay(url).rest}
        </AppText>
      }
      badge={warning && <VerdictBadge verdict={warning} />}
      onPress={onPress}
    />
  );
}
