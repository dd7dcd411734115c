import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/fakes';
import {press} from '../../../test/reportScreens';
import {ServicesContext} from '../../services/ServicesContext';
import {PdfPreview} from './PdfPreview';

const PATHS = ['cache/exports/part-1.pdf', 'cache/exports/part-2.pdf'];

function renderParts() {
  const services = createFakeServices();
  PATHS.forEach(path => services.files.writeBytes(path, '%PDF'));
  render(
    <ServicesContext.Provider value={services}>
      <NavigationContainer>
        <PdfPreview title="Export" paths={PATHS} />
      </NavigationContainer>
    </ServicesContext.Provider>,
  );
  return services;
}

test('shows the selected part', async () => {
  const {pdfViewer} = renderParts();

  await press('radio', 'Part 2');

  expect(pdfViewer.getProps().path).toBe(PATHS[1]);
  expect(screen.getByRole('radio', {name: 'Part 2'})).toBeChecked();
});

test('shares all parts together', async () => {
  const {share} = renderParts();

  await press('button', 'Share 2 PDFs');

  expect(share.getCalls()).toMatchObject([{paths: PATHS}]);
});
