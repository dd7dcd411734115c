import {useState} from 'react';
import {View} from 'react-native';
import {Banner, Button, DividedList, IconTile, ListRow, Sheet} from '../components';
import {commonStrings} from '../strings/common';
import {evidenceExportStrings} from '../strings/evidenceExport';

const strings = evidenceExportStrings.omitted;

/** Names the `files` that the export lacks. Its sheet gives the reason for each, and leads to its activity. */
export function OmittedFilesBanner({files, onOpenActivity, onExportAgain}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function openActivity(file) {
    closeSheet();
    onOpenActivity(file);
  }

  return (
    <>
      <Banner
        tone="warning"
        title={strings.title(files)}
        message={strings.message(files)}
        actions={[
          {label: strings.review, onPress: () => setIsSheetVisible(true)},
          {label: evidenceExportStrings.exportAgain, onPress: onExportAgain},
        ]}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={strings.title(files)}
        message={strings.sheetMessage}
        onDismiss={closeSheet}>
        <View>
          <DividedList>
            {files.map(file => (
              <ListRow
                key={file.id}
                leading={<IconTile icon="file-alert-outline" tone="warning" />}
                title={file.fileName}
                subtitle={strings.detail(file, strings.reasons[file.reason])}
                onPress={() => openActivity(file)}
              />
            ))}
          </DividedList>
        </View>
        <Button label={commonStrings.close} variant="tonal" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
