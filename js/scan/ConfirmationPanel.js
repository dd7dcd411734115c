import {useState} from 'react';
import {View} from 'react-native';
import {
  BadgeRow,
  Banner,
  Button,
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

export function ConfirmationPanel({preview, isSaving, location, onSave, onScanAnother}) {
  const {manualActivity} = preview;
  const [isKeepingBoth, setIsKeepingBoth] = useState(false);
  useAnnouncement(preview.title);

  function saveActivity({shouldKeepBoth}) {
    setIsKeepingBoth(shouldKeepBoth);
    onSave({position: location.position, replaceActivityId: shouldKeepBoth ? undefined : manualActivity?.id});
  }

  return (
    <>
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
      <View>
        <DividedList>
          <DetailRow label={strings.date} value={strings.formatDates(preview)} />
          <DetailRow label={strings.hours} value={formatHours(preview.hours)} />
          <DetailRow label={strings.category}>
            <CategoryBadge category={preview.category} />
          </DetailRow>
        </DividedList>
      </View>
      {manualActivity && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={strings.duplicateTitle}
          message={strings.duplicateMessage(manualActivity)}
        />
      )}
      <LocationNote location={location} />
      <Button
        label={manualActivity ? strings.replace : strings.save}
        isBusy={isSaving && !isKeepingBoth}
        disabled={isSaving && isKeepingBoth}
        onPress={() => saveActivity({shouldKeepBoth: false})}
      />
      {manualActivity && (
        <Button
          label={strings.keepBoth}
          variant="tonal"
          isBusy={isSaving && isKeepingBoth}
          disabled={isSaving && !isKeepingBoth}
          onPress={() => saveActivity({shouldKeepBoth: true})}
        />
      )}
      <Button label={scanStrings.scanAnother} variant="text" disabled={isSaving} onPress={onScanAnother} />
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  locationTexts: {flex: 1, paddingVertical: 10},
}));
