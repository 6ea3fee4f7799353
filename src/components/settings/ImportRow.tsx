import { ListRow } from '@/components/ui/ListRow';
import { useDataImport } from '@/hooks/settings/useDataImport';

import { ImportSheet } from './ImportSheet';

export function ImportRow() {
  const dataImport = useDataImport();
  return (
    <>
      <ListRow
        title="Import JSON"
        subtitle={dataImport.isReading ? 'Opening the file…' : 'Restore from a backup'}
        icon="download"
        iconColor="blue"
        disabled={dataImport.isReading}
        onPress={dataImport.chooseFile}
      />
      <ImportSheet dataImport={dataImport} />
    </>
  );
}
