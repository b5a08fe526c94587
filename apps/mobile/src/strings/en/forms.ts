export const forms = {
  checkFields: 'Not saved. Check the marked fields.',
  /** By the codes that the domain's schemas give as their messages. */
  problem: {
    too_short_one: 'Fill this in.',
    too_short_other: 'Use at least {{count}} characters.',
    too_long: 'Use at most {{max}} characters.',
    not_printable: 'Remove line breaks and hidden characters.',
    numbered_name: 'This kind of name is kept for drivers who hide their name.',
    not_a_number: 'Enter a plain number, such as 1500.',
    not_a_distance: 'Enter at least 0.1.',
    more_than_recorded: 'This is more than was recorded.',
    too_big: 'Enter {{max}} or less.',
    start_in_past: 'The start date cannot be in the past.',
    end_in_past: 'The end date cannot be in the past.',
    end_not_after_start: 'The end date must be after the start date.',
    too_many_days: 'A challenge lasts at most {{max}} days.',
    other: 'This is not accepted. Check it and try again.',
  },
} as const;
