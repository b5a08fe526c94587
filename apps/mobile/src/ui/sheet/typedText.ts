import { createContext, use, useEffect, useId, useState } from 'react';

/** The ids of a sheet's fields whose text has changed. */
export const TypedFields = createContext<Set<string> | null>(null);

/** Has the sheet around a field, if there is one, ask before it loses what was typed there. */
export function useKeptBySheet(text: string | undefined): void {
  const typedFields = use(TypedFields);
  const id = useId();
  const [firstText] = useState(text);
  const isChanged = text !== firstText;
  useEffect(() => {
    if (isChanged) typedFields?.add(id);
    return () => void typedFields?.delete(id);
  }, [typedFields, id, isChanged]);
}
