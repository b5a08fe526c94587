import { type SpreadsheetCell, spreadsheetCsv } from '@fleet/domain';
import type { FastifyReply } from 'fastify';

/** `fileName` goes into a header, so it must hold no text of a user's. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rows: SpreadsheetCell[][],
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(spreadsheetCsv(rows, reply.request.reader.spreadsheetLocale));
}
