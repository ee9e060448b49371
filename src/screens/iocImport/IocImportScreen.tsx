import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LabelledProgress } from '../../components/LabelledProgress';
import { navigateBack } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { MAX_FILE_BYTE_COUNT, MAX_IMPORT_ENTRY_COUNT } from '../../core/ioc/limits';
import { formatByteCount } from '../../core/text/formatByteCount';
import { formatEntryCount } from '../../core/text/formatCount';
import { useImportPreview, usePickedFile } from '../../hooks/ioc/useIocImport';
import type { PickedFile } from '../../services/ioc/IocImportService';
import { describeError } from '../../services/UserFacingError';
import { ChooseFileButton } from './ChooseFileButton';
import { ImportPreviewScreen } from './ImportPreviewScreen';

const LIMITS = `${formatEntryCount(MAX_IMPORT_ENTRY_COUNT)} and ${formatByteCount(MAX_FILE_BYTE_COUNT)}`;

export function IocImportScreen(): ReactElement {
  const { file, pickCount } = usePickedFile();
  if (file) return <FileReadingScreen key={pickCount} file={file} />;
  return (
    <ScrollScreen title="Import file" hasBackButton footer={<ChooseFileButton label="Choose a file" />}>
      <EmptyState
        icon="document-text"
        title="Choose a file"
        message={`Plain lists, hosts files, CSV and JSON all work, up to ${LIMITS}. You’ll see a preview before anything is saved.`}
      />
    </ScrollScreen>
  );
}

function FileReadingScreen({ file }: { file: PickedFile }): ReactElement {
  const { mutation, fraction } = useImportPreview(file);
  if (mutation.data) return <ImportPreviewScreen preview={mutation.data} />;
  const headerProps = { title: 'Import file', subtitle: file.name, hasBackButton: true };
  if (mutation.isError) {
    return (
      <ScrollScreen {...headerProps} footer={<ChooseFileButton label="Choose another file" />}>
        <EmptyState
          icon="alert-circle"
          tone="suspicious"
          title="This file can’t be imported"
          message={describeError(mutation.error)}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      {...headerProps}
      footer={<Button label="Cancel" variant="neutral" onPress={navigateBack} />}
    >
      <EmptyState
        icon="document-text"
        title="Checking the file"
        message="Nothing is saved until you confirm."
      >
        <LabelledProgress label="Reading entries" fraction={fraction} />
      </EmptyState>
    </ScrollScreen>
  );
}
