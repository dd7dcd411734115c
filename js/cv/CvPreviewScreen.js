import {GeneratedPdfPreview} from '../reports/preview/GeneratedPdfPreview';
import {useToday} from '../services/useToday';
import {cvStrings} from '../strings/cv';
import {useCvProfile, useUser} from '../sync';
import {createCvPdf} from './pdf/createCvPdf';
import {useCvSelection} from './useCvSelection';

export function CvPreviewScreen() {
  const {summary, qualifications} = useCvProfile();
  const {selectedActivities} = useCvSelection();
  const cv = {user: useUser(), today: useToday(), summary, qualifications, activities: selectedActivities};
  return (
    <GeneratedPdfPreview
      title={cvStrings.title}
      createFile={(services, outputDirectory) => createCvPdf(services, cv, outputDirectory)}
    />
  );
}
