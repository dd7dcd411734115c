import {useNavigation} from '@react-navigation/native';
import {LIMITS} from 'cpd-rules';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, ListCard, ListRow, SectionHeader, Text, useAnnouncement, useSaveErrorHandler} from '../components';
import {cvStrings} from '../strings/cv';
import {useCvProfile, useLogbook} from '../sync';
import {spacing} from '../theme';

const strings = cvStrings.qualifications;

function MoveButton({icon, label, disabled, onPress}) {
  return (
    <IconButton
      icon={icon}
      label={label}
      color={disabled ? 'divider' : 'primary'}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

function ReorderRow({qualification, isFirst, isLast, onMove}) {
  return (
    <ListRow
      title={qualification}
      trailing={
        <View style={styles.moveButtons}>
          <MoveButton
            icon="arrow-up"
            label={strings.moveUp(qualification)}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <MoveButton
            icon="arrow-down"
            label={strings.moveDown(qualification)}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

export function QualificationSection() {
  const navigation = useNavigation();
  const qualifications = [...new Set(useCvProfile().qualifications)];
  const {updateCvProfile} = useLogbook();
  const handleSaveError = useSaveErrorHandler();
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const [announcement, setAnnouncement] = useState(null);
  useAnnouncement(announcement);

  const canReorder = qualifications.length > 1;
  const isReordering = canReorder && isReorderRequested;
  const isFull = qualifications.length >= LIMITS.qualificationCount;

  function moveQualification(index, newIndex) {
    const reordered = [...qualifications];
    [reordered[index], reordered[newIndex]] = [reordered[newIndex], reordered[index]];
    updateCvProfile({qualifications: reordered}).then(
      () => setAnnouncement(strings.moved(newIndex + 1, reordered.length)),
      handleSaveError,
    );
  }

  const renderRow = (qualification, index) =>
    isReordering ? (
      <ReorderRow
        key={qualification}
        qualification={qualification}
        isFirst={index === 0}
        isLast={index === qualifications.length - 1}
        onMove={offset => moveQualification(index, index + offset)}
      />
    ) : (
      <ListRow
        key={qualification}
        icon="school-outline"
        title={qualification}
        accessibilityHint={strings.edit}
        onPress={() => navigation.navigate('CvQualification', {qualification})}
      />
    );

  return (
    <>
      <SectionHeader
        title={strings.title}
        actionLabel={isReordering ? strings.finishReordering : strings.reorder}
        onAction={canReorder ? () => setIsReorderRequested(!isReordering) : undefined}
      />
      <ListCard>
        {qualifications.map(renderRow)}
        {!isReordering && !isFull && (
          <ListRow
            icon="plus"
            tone="primary"
            title={strings.add}
            trailing={null}
            onPress={() => navigation.navigate('CvQualification')}
          />
        )}
      </ListCard>
      {isFull && (
        <Text variant="caption" color="textSecondary" isCentered>
          {strings.limitReached(LIMITS.qualificationCount)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: {flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.md},
});
