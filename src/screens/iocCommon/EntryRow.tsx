import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { IocEntry } from '../../core/model/iocList';
import { escapeInvisibleCharacters } from '../../core/url/displayUrl';
import { TYPE_STYLES } from './iocStyles';

interface EntryRowProps {
  entry: Pick<IocEntry, 'type' | 'value' | 'note'>;
  onPress?(): void;
}

export function EntryRow({ entry: { type, value, note }, onPress }: EntryRowProps): ReactElement {
  const { label, icon } = TYPE_STYLES[type];
  return (
    <ListRow
      leading={<IconTile icon={icon} size={36} />}
      title={
        // A domain is never cut, because its end is the part that counts.
        <AppText variant="monoBold" numberOfLines={type === 'domain' ? undefined : 3}>
          {escapeInvisibleCharacters(value)}
        </AppText>
      }
      subtitle={
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {note ? `${label} · ${escapeInvisibleCharacters(note)}` : label}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
