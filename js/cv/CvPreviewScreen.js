import {Banner} from '../components';
import {GeneratedPdfPreview} from '../reports/preview/GeneratedPdfPreview';
import {useToday} from '../services/useToday';
import {cvStrings} from '../strings/cv';
import {useCvProfile, useUser} from '../sync';
import {createCvPdf} from './pdf/createCvPdf';
import {useCvSelection} from './useCvSelection';

export function CvPreviewScreen({navigation}) {
  const {summary, qualifications} = useCvProfile();
  const {eligibleActivities, selectedActivities} = useCvSelection();
  const cv = {user: useUser(), today: useToday(), summary, qualifications, activities: selectedActivities};
  const {noneInPreview, choose} = cvStrings.activities;
  const chooseAction = {label: choose, onPress: () => navigation.replace('CvActivities')};
  const getNotices = () =>
    selectedActivities.length === 0 && eligibleActivities.length > 0
      ? [<Banner key="activities" message={noneInPreview} actions={[chooseAction]} />]
      : [];

  return (
    <GeneratedPdfPreview
      title={cvStrings.title}
      createFile={(services, outputDirectory) => createCvPdf(services, cv, outputDirectory)}
      getNotices={getNotices}
    />
  );
}
