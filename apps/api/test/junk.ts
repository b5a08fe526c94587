import * as fc from 'fast-check';

/** What a route says of junk that it has read. Any other status is a fault, or a closed door. */
export const ANSWERS_TO_JUNK = [200, 202, 400, 404, 409, 410, 413, 415];

const AWKWARD = [
  ...['', ' ', '\0', '\ud800', '%', "'", '__proto__', 'x'.repeat(5000)],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:60Z', '1e99', '9'.repeat(30)],
  ...[-1, 2 ** 31, 2 ** 53, 1e308, 5e-324],
];

/** Any value that JSON can carry, and often one that databases or calendars choke on. */
export const junk = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...AWKWARD),
);

/** As a value goes into an address or a form. */
export function asText(value: unknown) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

/**
 * Values that a JSON Schema allows, often at its very limits. `known` has those that chance would
 * never hit, by a field's name or format.
 */
export function allowedBy(schema, known: Record<string, unknown[]>, name = '') {
  const listed = schema.enum ?? known[name] ?? known[schema.format];
  const choices = schema.anyOf ?? schema.oneOf;
  if (listed) return fc.constantFrom(...listed);
  if (choices) return fc.oneof(...choices.map((choice) => allowedBy(choice, known, name)));

  const range = { min: schema.minimum, max: schema.maximum };
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const values = fields.map(([field, rules]) => [field, allowedBy(rules, known, field)]);
      return fc.record(Object.fromEntries(values), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(allowedBy(schema.items, known, name), { maxLength: schema.maxItems });
    case 'string':
      return allowedText(schema);
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

function allowedText({ pattern, minLength, maxLength }) {
  return pattern && !maxLength
    ? fc.stringMatching(new RegExp(pattern, 'u'))
    : fc.string({ unit: 'grapheme', minLength, maxLength });
}
