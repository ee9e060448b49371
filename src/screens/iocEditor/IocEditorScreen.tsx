import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { HeaderButton } from '../../components/IconButton';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { navigateBack } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import type { IocType } from '../../core/model/ioc';
import type { IocEntry, IocList } from '../../core/model/iocList';
import { refangText } from '../../core/url/defang';
import { useIocList } from '../../hooks/ioc/useIocLists';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { describeList } from '../iocCommon/iocStyles';
import { ListSettingsSheet } from '../iocCommon/ListSettingsSheet';
import { EntryList } from './EntryList';
import { EntryListHeader } from './EntryListHeader';
import { EntrySheet } from './EntrySheet';
import { FeedEntrySheet } from './FeedEntrySheet';

type OpenSheet = { name: 'listSettings' | 'newEntry' } | { name: 'entry'; entry: IocEntry };

export function IocEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listQuery = useIocList(id);
  if (listQuery.data) return <IocEditor key={id} list={listQuery.data} />;
  if (listQuery.data === null) {
    return (
      <NotFoundScreen title="This list was deleted" message="Its entries no longer affect your scans." />
    );
  }
  return (
    <Screen title="IOC list" hasBackButton>
      <QueryFallback query={listQuery} />
    </Screen>
  );
}

function IocEditor({ list }: { list: IocList }): ReactElement {
  const [typedSearchText, setTypedSearchText] = useState('');
  const [type, setType] = useState<IocType | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const searchText = useDebouncedValue(refangText(typedSearchText.trim()));
  const isFeed = list.source === 'feed';
  const closeSheet = (): void => setSheet(null);
  const clearFilter = (): void => {
    setTypedSearchText('');
    setType(null);
  };

  return (
    <Screen
      title={list.name}
      subtitle={describeList(list)}
      hasBackButton
      actions={
        <HeaderButton
          icon="ellipsis-horizontal"
          label="Edit list"
          onPress={() => setSheet({ name: 'listSettings' })}
        />
      }
      headerContent={
        list.entryCount > 0 && (
          <SearchField label="Search entries" value={typedSearchText} onChangeText={setTypedSearchText} />
        )
      }
      footer={
        isFeed ? (
          <Button
            label="Manage feed"
            variant="secondary"
            icon="logo-rss"
            onPress={() => router.dismissTo('/feeds')}
          />
        ) : (
          <Button label="Add entry" icon="add" onPress={() => setSheet({ name: 'newEntry' })} />
        )
      }
    >
      <EntryList
        list={list}
        filter={{ searchText, type }}
        header={<EntryListHeader list={list} type={type} onTypeChange={setType} />}
        onEntryPress={(entry) => setSheet({ name: 'entry', entry })}
        onClearFilter={clearFilter}
      />
      {sheet?.name === 'listSettings' && (
        <ListSettingsSheet
          list={list}
          onClose={closeSheet}
          onDeleted={() => {
            closeSheet();
            navigateBack();
          }}
        />
      )}
      {sheet?.name === 'newEntry' && (
        <EntrySheet listId={list.id} editedEntry={null} onSaved={clearFilter} onClose={closeSheet} />
      )}
      {sheet?.name === 'entry' &&
        (isFeed ? (
          <FeedEntrySheet entry={sheet.entry} onClose={closeSheet} />
        ) : (
          <EntrySheet listId={list.id} editedEntry={sheet.entry} onClose={closeSheet} />
        ))}
    </Screen>
  );
}
