import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useFeeds } from '../../hooks/ioc/useFeeds';
import { useNow } from '../../hooks/useNow';
import type { FeedWithList } from '../../services/feed/FeedService';
import { FeedCard } from './FeedCard';
import { FeedSheet } from './FeedSheet';

export function FeedSourcesScreen(): ReactElement {
  const feedsQuery = useFeeds();
  const now = useNow();
  const [sheet, setSheet] = useState<{ editedFeed?: FeedWithList } | null>(null);
  const feeds = feedsQuery.data;
  return (
    <ScrollScreen
      title="Feed sources"
      subtitle="Fetched when you ask."
      hasBackButton
      banner={<OfflineBanner consequence="Feeds can’t be refreshed." />}
      actions={
        feeds?.length !== 0 && <HeaderButton icon="add" label="Add feed" onPress={() => setSheet({})} />
      }
    >
      {!feeds && <QueryFallback query={feedsQuery} />}
      {feeds?.length === 0 && (
        <EmptyState
          icon="logo-rss"
          title="No feeds yet"
          message="A feed is a list of dangerous links published online, for example by URLhaus, PhishTank or your security team."
        >
          <Button label="Add feed" icon="add" onPress={() => setSheet({})} />
        </EmptyState>
      )}
      {feeds?.map((feedWithList) => (
        <FeedCard
          key={feedWithList.feed.id}
          feedWithList={feedWithList}
          now={now}
          onEdit={() => setSheet({ editedFeed: feedWithList })}
        />
      ))}
      {sheet && <FeedSheet editedFeed={sheet.editedFeed} onClose={() => setSheet(null)} />}
    </ScrollScreen>
  );
}
