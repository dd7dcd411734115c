import {useNavigation} from '@react-navigation/native';
import {Button, Card, EmptyState, ListCard, ListRow, SectionHeader, Text, useSaveErrorHandler} from '../components';
import {cvStrings} from '../strings/cv';
import {formatActivityCount, formatHours} from '../strings/format';
import {useActivities} from '../sync';
import {groupByYear} from './cvActivities';
import {useCvSelection} from './useCvSelection';

const strings = cvStrings.activities;

export function NothingToListState({isCompact, onReview}) {
  const navigation = useNavigation();
  const hasActivities = useActivities().length > 0;
  return (
    <EmptyState isCompact={isCompact} icon="certificate-outline" title={strings.noneEligible} message={strings.rule}>
      <Button
        variant="tonal"
        label={hasActivities ? strings.review : strings.logActivity}
        onPress={hasActivities ? onReview : () => navigation.navigate('ActivityForm')}
      />
    </EmptyState>
  );
}

/** The chosen activities as totals by year. The list itself can be thousands long, so it has its own screen. */
export function ActivitySection() {
  const navigation = useNavigation();
  const handleSaveError = useSaveErrorHandler();
  const {eligibleActivities, selectedActivities, saveSelection} = useCvSelection();
  const unselectedCount = eligibleActivities.length - selectedActivities.length;
  const openPicker = () => navigation.navigate('CvActivities');

  return (
    <>
      <SectionHeader title={strings.title} />
      {eligibleActivities.length === 0 && (
        <Card>
          <NothingToListState isCompact onReview={openPicker} />
        </Card>
      )}
      {eligibleActivities.length > 0 && selectedActivities.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon="certificate-outline"
            title={strings.noneChosen}
            message={strings.available(unselectedCount)}>
            <Button
              variant="tonal"
              label={strings.includeAll(unselectedCount)}
              onPress={() => saveSelection(eligibleActivities).catch(handleSaveError)}
            />
            <Button variant="text" label={strings.choose} onPress={openPicker} />
          </EmptyState>
        </Card>
      )}
      {selectedActivities.length > 0 && (
        <ListCard>
          <ListRow
            icon="format-list-checks"
            title={strings.choose}
            subtitle={strings.chosenCount(selectedActivities.length, eligibleActivities.length)}
            onPress={openPicker}
          />
          {groupByYear(selectedActivities).map(({year, activities, hours}) => (
            <ListRow
              key={year}
              accessible
              icon="calendar-blank-outline"
              title={String(year)}
              subtitle={formatActivityCount(activities.length)}
              trailing={<Text variant="figure">{formatHours(hours)}</Text>}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
