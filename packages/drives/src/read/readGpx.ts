import { createReadStream } from 'node:fs';
import type { GpsFix } from '@fleet/domain';
import { SAXParser } from 'sax';
import { DriveFileError, MOST_ROWS, requireSizeWithin } from './driveFile.ts';
import { Row } from './Row.ts';

/** Six hours at one point a second come to about 8 MB. */
const LIMIT_MB = 30;
const DEEPEST_NESTING = 20;
const NO_ZONE = /T[\d:.]+$/;

/** The points of every track in a GPX file. Speed and course may sit in any maker's extension. */
export async function readGpx(file: string): Promise<GpsFix[]> {
  await requireSizeWithin(file, LIMIT_MB);
  const fixes: GpsFix[] = [];
  const parser = trackPointParser(file, (point) => {
    if (fixes.length === MOST_ROWS)
      throw new DriveFileError({ file }, `more than the limit of ${MOST_ROWS} track points`);
    fixes.push(toFix(point));
  });
  for await (const text of createReadStream(file, 'utf8')) parser.write(text);
  parser.close();
  if (fixes.length === 0) throw new DriveFileError({ file }, 'no track points (trkpt) found');
  return fixes;
}

function trackPointParser(file: string, onPoint: (point: Row) => void): SAXParser {
  const parser = new SAXParser(true, { trim: true, maxTagDepth: DEEPEST_NESTING });
  const here = (): { file: string; line: number } => ({ file, line: parser.line + 1 });
  let place = here();
  let values = new Map<string, string>();

  parser.onopentag = ({ name, attributes }) => {
    if (withoutPrefix(name) !== 'trkpt') return;
    place = here();
    values = new Map(Object.entries(attributes));
  };
  parser.ontext = parser.oncdata = (text) => {
    const name = withoutPrefix(parser.tags.at(-1)?.name ?? '');
    // GPX times are UTC by definition, so some writers leave the zone out.
    values.set(name, name === 'time' && NO_ZONE.test(text) ? `${text}Z` : text);
  };
  parser.onclosetag = (name) => {
    if (withoutPrefix(name) === 'trkpt') onPoint(new Row(place, (key) => values.get(key) ?? ''));
  };
  parser.onerror = (error) => {
    throw new DriveFileError(here(), `not well-formed UTF-8 XML: ${error.message.split('\n')[0]}`);
  };
  return parser;
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function toFix(point: Row): GpsFix {
  return {
    t: point.time('time'),
    lat: point.numberWithin('lat', -90, 90),
    lon: point.numberWithin('lon', -180, 180),
    speedMps: point.numberOrUnknown('speed'),
    headingDeg: point.numberOrUnknown('course') ?? point.numberOrUnknown('bearing'),
    accuracyM: null,
  };
}
