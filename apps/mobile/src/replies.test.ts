import * as strict from '@fleet/domain';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { fleetAveragesSchema, overviewReplySchema, tripPageSchema } from './replies';

/** The names of the fields that refuse any value outside their list. */
function closedFields(node, name?) {
  if (typeof node !== 'object' || node === null || 'default' in node) return [];
  if ('enum' in node) return [`${name}: ${node.enum}`];
  return Object.entries(node).flatMap(([key, inner]) => closedFields(inner, key));
}

test('every kind is open to new values, but for the status that says where a challenge is listed', () => {
  const replies = z.tuple([overviewReplySchema, tripPageSchema, fleetAveragesSchema]);

  expect(closedFields(z.toJSONSchema(replies, { io: 'input' }))).toEqual([
    `status: ${strict.CHALLENGE_STATUSES}`,
  ]);
});

// If this fails, raise APP_VERSION unless no release has it yet, and put the new values here.
test('the app’s version changes whenever what a sync pulls does', () => {
  const pulled = z.toJSONSchema(z.tuple([strict.overviewReplySchema, strict.tripPageSchema]));
  // Babel rewrites regular expressions.
  const shape = JSON.stringify(pulled, (key, value) => (key === 'pattern' ? undefined : value));
  const fingerprint = createHash('sha256').update(shape).digest('hex').slice(0, 8);

  expect({ version: strict.APP_VERSION, fingerprint }).toEqual({
    version: 3,
    fingerprint: '35a88a54',
  });
});
