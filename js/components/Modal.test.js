import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {ThemeProvider} from '../theme/ThemeProvider';
import {Button} from './Button';
import {ConfirmProvider, useConfirm} from './ConfirmProvider';
import {DropdownChip} from './DropdownChip';
import {ModalHost} from './Modal';

const DIALOG = {title: 'Delete it?', message: 'This is permanent.', confirmLabel: 'Delete'};

function Content() {
  const confirmAction = useConfirm();
  return (
    <>
      <DropdownChip label="Cycle" title="Cycle" options={[{value: 2025, label: '2025–2028'}]} onSelect={jest.fn()} />
      <Button label="Remove" onPress={() => confirmAction(DIALOG)} />
    </>
  );
}

function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
}

function renderContent() {
  render(
    <ThemeProvider>
      <ConfirmProvider>
        <ModalHost>
          <Content />
        </ModalHost>
      </ConfirmProvider>
    </ThemeProvider>,
  );
}

describe.each([
  ['sheet', 'Cycle'],
  ['dialog', 'Remove'],
])('a %s', (_kind, buttonName) => {
  test('hides the content behind it from screen readers', async () => {
    renderContent();

    await pressButton(buttonName);

    expect(screen.queryByRole('button', {name: buttonName})).toBeNull();
  });

  test('exposes the content again after the back button closes it', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    renderContent();
    await pressButton(buttonName);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByRole('button', {name: buttonName})).toBeOnTheScreen();
  });
});
