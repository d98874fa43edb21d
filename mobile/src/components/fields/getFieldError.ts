type ValidationIssue = string | { message: string } | null | undefined;

/** The first message in a TanStack Form field's `meta`, from a function or a zod validator. */
export function getFieldError(
  meta: { errors: readonly ValidationIssue[] } | undefined,
): string | undefined {
  const issue = meta?.errors.find(Boolean);
  return typeof issue === 'string' ? issue : issue?.message;
}
