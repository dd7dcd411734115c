import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListRow, useSaveErrorHandler, useSnackbar} from '../components';
import {createExportDirectoryPath} from '../reports/exportDirectory';
import {useShareFiles} from '../reports/preview/useShareFiles';
import {syncBeforeExport} from '../reports/syncBeforeExport';
import {useServices} from '../services/ServicesContext';
import {useToday} from '../services/useToday';
import {spreadsheetStrings as strings} from '../strings/spreadsheet';
import {useLogbook} from '../sync';
import {useTheme} from '../theme';
import {renderActivityCsv} from './activityCsv';

export function SpreadsheetExportRow() {
  const {colors} = useTheme();
  const {files} = useServices();
  const logbook = useLogbook();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const handleSaveError = useSaveErrorHandler();
  const {shareFiles} = useShareFiles();
  const [isExporting, setIsExporting] = useState(false);

  /** The file stays until the next launch or sign-out, because the receiving app may read it after the sheet closes. */
  async function exportSpreadsheet() {
    await syncBeforeExport(logbook);
    const activities = logbook.getActivities();
    if (!logbook.getSyncStatus().hasPulled) {
      showSnackbar(strings.notPulled);
    } else if (activities.length === 0) {
      showSnackbar(strings.empty);
    } else {
      const path = `${createExportDirectoryPath()}/${strings.fileName(today)}`;
      await files.writeText(path, renderActivityCsv(activities, logbook.getUser()));
      await shareFiles({paths: [path], mimeType: 'text/csv', title: strings.shareTitle});
    }
  }

  async function handlePress() {
    setIsExporting(true);
    await exportSpreadsheet().catch(handleSaveError);
    setIsExporting(false);
  }

  return (
    <ListRow
      icon="table-arrow-down"
      title={strings.title}
      subtitle={strings.subtitle}
      trailing={isExporting ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      aria-busy={isExporting}
      disabled={isExporting}
      onPress={handlePress}
    />
  );
}
