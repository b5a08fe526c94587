import { fromPickerDate, toPickerDate } from './pickerDates';

test.each(['2027-01-01', '2027-03-28', '2028-02-29'])(
  '%s comes back from the picker as it went in',
  (date) => {
    expect(fromPickerDate(toPickerDate(date))).toBe(date);
  },
);
