import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormSheet, SheetActions } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { FEED_FORMATS } from '../../core/model/ioc';
import { useAddFeed, useEditFeed, useRefreshFeed } from '../../hooks/ioc/useFeeds';
import { useIsOnline } from '../../hooks/useIsOnline';
import { feedSchema, type FeedInput } from '../../services/feed/feedInputs';
import type { FeedWithList } from '../../services/feed/FeedService';
import { ChoiceField } from '../iocCommon/ChoiceField';
import { DeleteListDialog } from '../iocCommon/DeleteListDialog';
import { FORMAT_LABELS } from '../iocCommon/iocStyles';

interface FeedSheetProps {
  /** Without it, the sheet adds a feed. */
  editedFeed?: FeedWithList;
  onAdded?(): void;
  onClose(): void;
}

const FORMAT_OPTIONS = [
  { value: 'auto', label: 'Auto' } as const,
  ...FEED_FORMATS.map((format) => ({ value: format, label: FORMAT_LABELS[format] })),
];

const FORMAT_HINTS = {
  auto: 'Detected from the content on each refresh.',
  plain: 'One entry a line, a hosts file, or Adblock or DNS rules.',
  csv: 'A table, as URLhaus, PhishTank and ThreatFox publish.',
  json: 'Records with a “value” field, MISP or STIX 2.',
};

export function FeedSheet({ editedFeed, onAdded, onClose }: FeedSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const addition = useAddFeed();
  const edit = useEditFeed();
  const refresh = useRefreshFeed();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: standardSchemaResolver(feedSchema, undefined, { raw: true }),
    mode: 'onTouched',
    defaultValues: getDefaultValues(editedFeed),
  });
  const isUnencrypted = /^\s*http:/i.test(useWatch({ control, name: 'url' }));

  const handleAdded = (addedFeed: FeedWithList): void => {
    if (isOnline) refresh.mutate(addedFeed);
    onClose();
    onAdded?.();
  };
  const submit = handleSubmit((input) =>
    editedFeed
      ? edit.mutate({ feedId: editedFeed.feed.id, input }, { onSuccess: onClose })
      : addition.mutate(input, { onSuccess: handleAdded }),
  );

  return (
    <FormSheet title={editedFeed ? 'Edit feed' : 'Add feed'} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="url"
        label="Feed address"
        placeholder="example.com/feed.txt"
        hint={
          isUnencrypted
            ? 'Over http, others on your network can read or change the feed. Use https if you can.'
            : 'The feed’s server sees your IP address, never your scans.'
        }
        isAddress
        isWrapping
        autoFocus={!editedFeed}
        inputMode="url"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name (optional)"
        placeholder="Phishing feed"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={control}
        name="format"
        render={({ field }) => (
          <ChoiceField
            label="Format"
            options={FORMAT_OPTIONS}
            value={field.value ?? 'auto'}
            hint={FORMAT_HINTS[field.value ?? 'auto']}
            onChange={(value) => field.onChange(value === 'auto' ? null : value)}
          />
        )}
      />
      <ErrorNotice error={addition.error ?? edit.error} />
      <SheetActions>
        <Button
          label={!editedFeed && isOnline ? 'Add and fetch' : 'Save feed'}
          isLoading={addition.isPending || edit.isPending}
          onPress={submit}
        />
        {editedFeed && (
          <Button
            label="Remove feed"
            variant="dangerText"
            icon="trash-outline"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </SheetActions>
      {editedFeed && isConfirmingRemoval && (
        <DeleteListDialog
          list={editedFeed.list}
          onDeleted={onClose}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormSheet>
  );
}

function getDefaultValues(editedFeed: FeedWithList | undefined): FeedInput {
  if (!editedFeed) return { url: '', name: '', format: null };
  const { feed, list } = editedFeed;
  return { url: feed.url, name: list.name, format: feed.isFormatDetected ? null : feed.format };
}
