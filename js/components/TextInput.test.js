import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {lightColors} from '../theme/colors';
import {TextInput} from './TextInput';

test('sets a selection colour only on iOS, which draws it translucent', () => {
  render(<TextInput aria-label="Hours" />);

  const expectedColor = Platform.select({ios: lightColors.primary, android: undefined});
  expect(screen.getByLabelText('Hours').props.selectionColor).toBe(expectedColor);
});
