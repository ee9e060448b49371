import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import type { FeedSource, IocList } from '../../core/model/iocList';
import { formatRelativeTime } from '../../core/text/formatTime';
import { useRefreshProgress } from '../../hooks/ioc/useFeeds';
import { useSetListEnabled } from '../../hooks/ioc/useIocLists';
import { describeList, SOURCE_STYLES } from '../iocCommon/iocStyles';

interface IocListRowProps {
  list: IocList;
  feed: FeedSource | undefined;
  now: number;
  /** For a long press. */
  onEdit(): void;
}

export function IocListRow({ list, feed, now, onEdit }: IocListRowProps): ReactElement {
  const enabling = useSetListEnabled(list.id);
  const isRefreshing = useRefreshProgress(list.feedId) !== null;
  // With no-break spaces, a narrow row wraps before the time and not inside it.
  const updateTime = formatRelativeTime(list.updatedAt, now).replaceAll(' ', '\u00A0');
  return (
    <ListRow
      icon={SOURCE_STYLES[list.source].icon}
      tone={list.enabled ? 'primary' : 'neutral'}
      title={
        <AppText variant="bodyStrong" numberOfLines={2}>
          {list.name}
        </AppText>
      }
      subtitle={
        <>
          <AppText variant="caption" color="secondaryText">
            {`${describeList(list)} · ${updateTime}`}
          </AppText>
          {feed && <FeedStateText feed={feed} isRefreshing={isRefreshing} />}
        </>
      }
      control={<Toggle label={`Use ${list.name}`} isOn={list.enabled} onChange={enabling.mutate} />}
      onPress={() => router.navigate(`/lists/${list.id}`)}
      onLongPress={onEdit}
    />
  );
}

function FeedStateText({
  feed,
  isRefreshing,
}: {
  feed: FeedSource;
  isRefreshing: boolean;
}): ReactElement | null {
  if (isRefreshing) {
    return (
      <AppText variant="captionStrong" color="primary">
        Refreshing…
      </AppText>
    );
  }
  if (feed.lastStatus === 'ok') return null;
  return (
    <AppText variant="captionStrong" color={feed.lastStatus === 'failed' ? 'malicious' : 'suspicious'}>
      {feed.lastStatus === 'failed' ? 'Last refresh failed' : 'Not fetched yet'}
    </AppText>
  );
}
