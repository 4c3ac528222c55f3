/** Joins the parts that are present with a middle dot, which never starts a line. */
export function joinParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
