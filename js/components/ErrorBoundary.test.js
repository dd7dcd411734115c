import {fireEvent, render, screen} from '@testing-library/react-native';
import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';

const renderError = new Error('render failed');

function renderFailingContent() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const state = {shouldThrow: true};
  const onError = jest.fn();
  function Content() {
    if (state.shouldThrow) {
      throw renderError;
    }
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  return {state, onError};
}

test('a rendering error is reported', () => {
  const {onError} = renderFailingContent();
  expect(onError).toHaveBeenCalledWith(renderError);
});

test('"Reopen Cuspid" mounts the content again', () => {
  const {state} = renderFailingContent();
  state.shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Reopen Cuspid'}));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
