import {useState} from 'react';
import {View} from 'react-native';
import {
  BadgeRow,
  Banner,
  Button,
  ButtonRow,
  CategoryBadge,
  DetailRow,
  DividedList,
  Icon,
  Text,
  useAnnouncement,
  VerifiedBadge,
} from '../components';
import {formatHours} from '../strings/format';
import {scanStrings} from '../strings/scan';
import {createStylesHook, radii, spacing} from '../theme';
import {Panel} from './Panel';

const strings = scanStrings.confirmation;

function LocationNote({location}) {
  const styles = useStyles();
  const {offer, explanation, add, addLabel, included} = scanStrings.location;
  if (!location.position && !location.canAsk) {
    return null;
  }
  return (
    <View style={styles.location}>
      <Icon name={location.position ? 'map-marker-check-outline' : 'map-marker-outline'} color="primary" />
      <View style={styles.locationTexts}>
        {location.canAsk && <Text variant="label">{offer}</Text>}
        <Text variant="caption" color="textSecondary">
          {location.canAsk ? explanation : included}
        </Text>
      </View>
      {location.canAsk && <Button label={add} aria-label={addLabel} variant="text" onPress={location.requestAccess} />}
    </View>
  );
}

/** `onSave(replaceActivityId)` receives the id of `manualActivity` when the user chooses to replace it. */
function SaveButtons({manualActivity, isSaving, onSave}) {
  const [isReplacing, setIsReplacing] = useState(false);
  if (!manualActivity) {
    return <Button label={strings.save} isBusy={isSaving} onPress={onSave} />;
  }
  const getButtonProps = shouldReplace => ({
    isBusy: isSaving && isReplacing === shouldReplace,
    disabled: isSaving && isReplacing !== shouldReplace,
    onPress: () => {
      setIsReplacing(shouldReplace);
      onSave(shouldReplace ? manualActivity.id : undefined);
    },
  });
  return (
    <ButtonRow>
      <Button label={strings.keepBoth} variant="tonal" {...getButtonProps(false)} />
      <Button label={strings.replace} {...getButtonProps(true)} />
    </ButtonRow>
  );
}

export function ConfirmationPanel({preview, isSaving, location, onSave, onScanAnother}) {
  const {manualActivity} = preview;
  useAnnouncement(preview.title);
  return (
    <Panel
      footer={
        <>
          <SaveButtons
            manualActivity={manualActivity}
            isSaving={isSaving}
            onSave={replaceActivityId => onSave({position: location.position, replaceActivityId})}
          />
          <Button label={scanStrings.scanAnother} variant="text" disabled={isSaving} onPress={onScanAnother} />
        </>
      }>
      <BadgeRow>
        <VerifiedBadge />
      </BadgeRow>
      <View>
        <Text role="heading" variant="headline">
          {preview.title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {preview.providerName}
        </Text>
      </View>
      {manualActivity && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={strings.duplicateTitle}
          message={strings.duplicateMessage(manualActivity)}
        />
      )}
      <View>
        <DividedList>
          <DetailRow label={strings.date} value={strings.formatDates(preview)} />
          <DetailRow label={strings.hours} value={formatHours(preview.hours)} />
          <DetailRow label={strings.category}>
            <CategoryBadge category={preview.category} />
          </DetailRow>
        </DividedList>
      </View>
      <LocationNote location={location} />
    </Panel>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  locationTexts: {flex: 1, paddingVertical: 10},
}));
