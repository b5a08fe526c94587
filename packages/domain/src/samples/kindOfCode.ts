/** Reads a format's table of codes backwards. */
export function kindOfCode<Kind extends string>(
  codes: Record<Kind, number>,
  code: number,
): Kind | 'unknown' {
  return (Object.keys(codes) as Kind[]).find((kind) => codes[kind] === code) ?? 'unknown';
}
