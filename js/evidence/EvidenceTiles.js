import {ActivityIndicator, View} from 'react-native';
import {Badge, BadgeRow, Icon, IconButton, ProgressBar, Text, Touchable} from '../components';
import {evidenceStrings} from '../strings/evidence';
import {useUploadProgress} from '../sync';
import {createStylesHook, radii, spacing, useTheme} from '../theme';
import {EvidenceThumbnail} from './EvidenceThumbnail';

const UPLOAD_BADGES = {
  pending: {icon: 'cloud-upload-outline', tone: 'warning'},
  uploaded: {icon: 'cloud-check-outline', tone: 'success'},
  failed: {icon: 'cloud-alert-outline', tone: 'error'},
};

export function UploadBadge({uploadState}) {
  return <Badge label={evidenceStrings.uploadStates[uploadState]} {...UPLOAD_BADGES[uploadState]} />;
}

function TileContent({file, children}) {
  const styles = useStyles();
  return (
    <>
      <EvidenceThumbnail file={file} />
      <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
        {file.fileName}
      </Text>
      {children}
    </>
  );
}

function UploadProgress({fileName, fraction}) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View style={styles.filling}>
        <ProgressBar fraction={fraction} height={6} label={evidenceStrings.uploadProgress(fileName)} />
      </View>
      <Text variant="chip" color="textSecondary">
        {evidenceStrings.percentage(fraction)}
      </Text>
    </View>
  );
}

export function EvidenceTile({evidence, onPress}) {
  const styles = useStyles();
  const {id, fileName, uploadState} = evidence;
  const fraction = useUploadProgress(id);
  const stateLabel = evidenceStrings.uploadStates[uploadState];
  return (
    <Touchable aria-label={evidenceStrings.tileLabel(fileName, stateLabel)} onPress={onPress} style={styles.tile}>
      <TileContent file={evidence}>
        {fraction === null ? (
          <BadgeRow>
            <UploadBadge uploadState={uploadState} />
          </BadgeRow>
        ) : (
          <UploadProgress fileName={fileName} fraction={fraction} />
        )}
      </TileContent>
    </Touchable>
  );
}

/** A file that the form attaches when it is saved. */
export function PickedFileTile({file, onRemove}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <TileContent file={file}>
        <BadgeRow>
          <Badge label={evidenceStrings.unsaved} icon="paperclip" tone="primary" />
        </BadgeRow>
      </TileContent>
      <View style={styles.removeBackdrop} />
      <IconButton
        icon="close-circle"
        label={evidenceStrings.removal.label(file.fileName)}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

/** With `hint`, it is the only tile and spans the row. */
export function AddEvidenceTile({hint, isBusy, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={evidenceStrings.add}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.addTile}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="plus" size={26} color="primary" />
      )}
      <Text variant="label" color="primary" isCentered>
        {evidenceStrings.add}
      </Text>
      {hint && (
        <Text variant="caption" color="textSecondary" isCentered>
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  filling: {flex: 1},
  tile: {
    flexGrow: 1,
    gap: 6,
    padding: 7,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  fileName: {fontWeight: '500'},
  progress: {minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 6},
  removeButton: {position: 'absolute', top: -spacing.xs, right: -spacing.xs},
  // Keeps the icon legible on any thumbnail.
  removeBackdrop: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  addTile: {
    flexGrow: 1,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
