import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { FileImport } from '../components/import/FileImport';
import { ImportIntroduction } from '../components/import/ImportIntroduction';
import { usePickCsvFile, type CsvFile } from '../hooks/useHoldingImport';

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<CsvFile | null>(null);
  const pickMutation = usePickCsvFile();
  const header = <StackHeader title="Import holdings" />;

  function pickFile(): void {
    pickMutation.mutate(undefined, { onSuccess: (picked) => setFile(picked ?? file) });
  }

  if (file) return <FileImport key={file.id} header={header} file={file} onPickFile={pickFile} />;
  return (
    <Screen
      header={header}
      footer={<Button label="Choose a file" icon="import" onPress={pickFile} />}
    >
      <ImportIntroduction />
    </Screen>
  );
}
