/** Working hours that leave the driver off duty now, in any time zone. */
export function aShiftOnAnotherDay() {
  const inThreeDays = ((new Date().getUTCDay() + 2) % 7) + 1;
  return { days: [inThreeDays], startMinute: 9 * 60, endMinute: 10 * 60 };
}
