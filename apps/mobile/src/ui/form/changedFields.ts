/**
 * What a form has changed since it opened, or null if nothing. Sending any other field would undo
 * what another phone has changed meanwhile.
 */
export function changedFields<Fields extends object>(
  opened: NoInfer<Fields>,
  saved: Fields,
): Partial<Fields> | null {
  const changes: Partial<Fields> = {};
  for (const name in saved) {
    if (JSON.stringify(saved[name]) !== JSON.stringify(opened[name])) changes[name] = saved[name];
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
