import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const CALENDAR_LAYOUT = { nativeEvent: { layout: { width: 350, height: 424 } } };

/** Presses `localDate` in an open DatePickerDialog, within two months of the month it shows. */
export async function pickDate(localDate) {
  // The calendar draws nothing until it has been measured, which the test renderer never does.
  const calendar = await screen.findByTestId('calendar');
  const [measuredView] = calendar.findAll(({ props }) => props.onLayout);
  await act(async () => fireEvent(measuredView, 'layout', CALENDAR_LAYOUT));

  const [year, month, day] = localDate.split('-').map(Number);
  await userEvent.press(
    await screen.findByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`),
  );
}
