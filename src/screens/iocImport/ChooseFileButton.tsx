import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { usePickFile } from '../../hooks/ioc/useIocImport';

export function ChooseFileButton({ label }: { label: string }): ReactElement {
  const filePick = usePickFile();
  return <Button label={label} icon="folder-open" isLoading={filePick.isPending} onPress={filePick.mutate} />;
}
