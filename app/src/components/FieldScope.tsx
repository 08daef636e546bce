import { createContext, use, useState, type ReactNode } from 'react';

/** Commits a field's pending edit and returns whether its text is valid. */
type CommitField = () => boolean;

export const FieldScopeContext = createContext(new Set<CommitField>());

/** Groups the number fields of a screen or dialog. On a phone, pressing a button does not blur a field. */
export function FieldScope({ children }: { children: ReactNode }) {
  const [fields] = useState(() => new Set<CommitField>());
  return <FieldScopeContext value={fields}>{children}</FieldScopeContext>;
}

/** Returns a function that commits every field in the scope and returns whether all are valid. */
export function useCommitFields(): () => boolean {
  const fields = use(FieldScopeContext);
  return () => [...fields].map((commitField) => commitField()).every(Boolean);
}
