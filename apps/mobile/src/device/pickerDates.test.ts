import { fromPickerDate, fromPickerTime, toPickerDate, toPickerTime } from './pickerDates';

test.each(['2027-01-01', '2027-03-28', '2028-02-29'])(
  '%s comes back from the picker as it went in',
  (date) => {
    expect(fromPickerDate(toPickerDate(date))).toBe(date);
  },
);

test.each([0, 90, 24 * 60 - 1])('minute %i of the day comes back from the picker', (minute) => {
  expect(fromPickerTime(toPickerTime(minute))).toBe(minute);
});
