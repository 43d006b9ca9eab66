import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  ActionButton,
  ChoiceChips,
  SearchField,
  TextField,
  ToggleRow,
} from '../../src/components/common';

describe('ActionButton', () => {
  test('calls onPress without the press event', () => {
    const onPress = jest.fn();
    render(<ActionButton label="Submit tip" icon="send" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Submit tip' }));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  test.each([{ loading: true }, { disabled: true }])('ignores presses with %o', (props) => {
    const onPress = jest.fn();
    render(<ActionButton label="Submit tip" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Submit tip', disabled: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ChoiceChips', () => {
  const options = [
    { value: 900, label: '15 min' },
    { value: 3600, label: '1 h' },
  ];

  test('checks only the option that matches value', () => {
    render(<ChoiceChips label="Duration" options={options} value={3600} onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('1 h');
  });

  test('passes the value of the pressed option to onChange', () => {
    const onChange = jest.fn();
    render(<ChoiceChips label="Duration" options={options} value={3600} onChange={onChange} />);

    fireEvent.press(screen.getByRole('radio', { name: '15 min' }));

    expect(onChange).toHaveBeenCalledWith(900);
  });
});

describe('TextField', () => {
  test('replaces the hint with the error', () => {
    render(<TextField label="Phone" hint="Include the country code" error="Enter a number" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
    expect(screen.queryByText('Include the country code')).toBeNull();
  });

  test('counts past characterLimit without truncating the input', () => {
    render(<TextField label="Description" value={'x'.repeat(2001)} characterLimit={2000} />);

    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).not.toHaveProp('maxLength');
  });
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search the site" value="gate" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('ToggleRow passes the negated value to onValueChange', () => {
  const onValueChange = jest.fn();
  render(<ToggleRow title="Send anonymously" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Send anonymously', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
