import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeImportError } from '@/domain/export/importError';
import type { DataImport, ImportPreview } from '@/hooks/settings/useDataImport';

import { ImportSummary } from './ImportSummary';

function getSheetContent(preview: ImportPreview, dataImport: DataImport) {
  if (!preview.ok) {
    return {
      title: 'Couldn’t import',
      body: (
        <Notice tone="error" title="Nothing was changed">
          <Text role="alert">{describeImportError(preview.error)}</Text>
        </Notice>
      ),
      action: { label: 'Choose another file', onPress: dataImport.chooseFile },
    };
  }
  const { plan } = preview;
  if (plan.counts.length === 0 && !plan.changesSettings) {
    return {
      title: 'Nothing new to import',
      body: (
        <Notice tone="success">
          <Text>This phone already has everything in the file.</Text>
        </Notice>
      ),
      action: { label: 'Done', onPress: dataImport.closePreview },
    };
  }
  return {
    title: 'Import this file?',
    body: <ImportSummary plan={plan} />,
    action: { label: 'Import', onPress: () => dataImport.applyImport(plan) },
  };
}

export function ImportSheet({ dataImport }: { dataImport: DataImport }) {
  const { preview, isPreviewOpen, isReading, closePreview } = dataImport;
  if (!preview) return null;
  const { title, body, action } = getSheetContent(preview, dataImport);

  return (
    <Sheet
      isOpen={isPreviewOpen}
      title={title}
      onClose={closePreview}
      footer={<Button {...action} disabled={isReading} />}
    >
      {preview.fileName ? (
        <View className="flex-row items-center gap-2">
          <Icon name="document-text-outline" size={18} color="muted" />
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {preview.fileName}
          </Text>
        </View>
      ) : null}
      {body}
    </Sheet>
  );
}
