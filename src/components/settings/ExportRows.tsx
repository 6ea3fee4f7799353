import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useDataExport } from '@/hooks/settings/useDataExport';

const EMPTY_SUBTITLE = 'Nothing to export yet';

export function ExportRows() {
  const { hasData, hasAttempts, isSharing, exportData } = useDataExport();
  const shareIcon = <Icon name="share-outline" color="muted" />;

  return (
    <>
      <ListRow
        title="Export JSON"
        subtitle={hasData ? 'A backup of everything' : EMPTY_SUBTITLE}
        icon="document-text"
        trailing={shareIcon}
        disabled={!hasData || isSharing}
        onPress={() => exportData('json')}
      />
      <ListRow
        title="Export CSV"
        subtitle={hasAttempts ? 'Answers for a spreadsheet' : EMPTY_SUBTITLE}
        icon="grid"
        iconColor="teal"
        trailing={shareIcon}
        disabled={!hasAttempts || isSharing}
        onPress={() => exportData('csv')}
      />
    </>
  );
}
