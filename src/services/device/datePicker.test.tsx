import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DialogDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(onChange = jest.fn()) {
  return (
    <DialogDatePicker
      label="Started"
      value="2026-06-01"
      maximumDate="2026-06-15"
      language="en"
      accentColor="#874b18"
      isDark={false}
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describe('DialogDatePicker', () => {
  it('does not reopen the dialog when its callbacks change', async () => {
    await render(buildPicker());

    await screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked date as a local date', async () => {
    const onChange = jest.fn();
    await render(buildPicker(onChange));

    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    onValueChange({}, new Date(2026, 5, 3, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2026-06-03');
  });
});
