/** What a browser would send from an import's preview, with nothing changed. */
export function previewFields(html: string): Record<string, string> {
  const controls = [
    ...html.matchAll(/type="hidden" name="([^"]+)" value="([^"]*)"/g),
    ...html.matchAll(/type="checkbox" name="([^"]+)" (checked)/g),
    ...html.matchAll(/<select [^>]*name="([^"]+)">(?:(?!<\/select>).)*value="([^"]*)" selected/gs),
  ];
  return Object.fromEntries(controls.map(([, name, value]) => [name, value]));
}
