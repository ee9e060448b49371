import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import type { IocEntry } from '../../core/model/iocList';
import { escapeInvisibleCharacters } from '../../core/url/displayUrl';
import { TYPE_STYLES } from '../iocCommon/iocStyles';
import { READ_ONLY_MESSAGE } from './EntryListHeader';
import { TYPE_HINTS } from './typeHints';

/** The whole value and note of a read-only entry, which its row may cut short. */
export function FeedEntrySheet({ entry, onClose }: { entry: IocEntry; onClose(): void }): ReactElement {
  return (
    <BottomSheet
      isVisible
      title={`${TYPE_STYLES[entry.type].label} entry`}
      subtitle={TYPE_HINTS[entry.type]}
      onClose={onClose}
    >
      <Card>
        <AppText variant="monoBold" selectable>
          {escapeInvisibleCharacters(entry.value)}
        </AppText>
        {entry.note && <AppText color="secondaryText">{escapeInvisibleCharacters(entry.note)}</AppText>}
      </Card>
      <Notice icon="lock-closed" message={READ_ONLY_MESSAGE} />
    </BottomSheet>
  );
}
