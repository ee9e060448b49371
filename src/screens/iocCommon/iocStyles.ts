import type { IconName } from '../../components/Icon';
import { IOC_TYPES, type FeedFormat, type IocListSource, type IocType } from '../../core/model/ioc';
import type { IocList } from '../../core/model/iocList';
import { formatEntryCount } from '../../core/text/formatCount';

export const SOURCE_STYLES: Record<IocListSource, { label: string; icon: IconName }> = {
  manual: { label: 'Manual', icon: 'create' },
  file: { label: 'File', icon: 'document-text' },
  feed: { label: 'Feed', icon: 'logo-rss' },
};

export const TYPE_STYLES: Record<IocType, { label: string; icon: IconName }> = {
  domain: { label: 'Domain', icon: 'globe-outline' },
  url: { label: 'URL', icon: 'link' },
  ip: { label: 'IP', icon: 'server-outline' },
  regex: { label: 'Regex', icon: 'code-slash' },
};

export const TYPE_OPTIONS = IOC_TYPES.map((type) => ({ value: type, label: TYPE_STYLES[type].label }));

export const FORMAT_LABELS: Record<FeedFormat, string> = { plain: 'Plain', csv: 'CSV', json: 'JSON' };

/** "File · 6 entries" */
export function describeList({ source, entryCount }: IocList): string {
  return `${SOURCE_STYLES[source].label} · ${formatEntryCount(entryCount)}`;
}
