import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/fakes';
import {pressButton} from '../../../test/userActions';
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

  await pressButton('Part 2', 'radio');

  expect(pdfViewer.getProps().path).toBe(PATHS[1]);
  expect(screen.getByRole('radio', {name: 'Part 2'})).toBeChecked();
});

test('says to upload every part', () => {
  renderParts();

  expect(screen.getByText(/upload all 2 parts/)).toBeOnTheScreen();
});

test('shares all parts together', async () => {
  const {share} = renderParts();

  await pressButton('Share 2 PDFs');

  expect(share.getCalls()).toMatchObject([{paths: PATHS}]);
});
