import type { ZodError } from 'zod';

/** Returns one line that names each invalid field. It omits the values, which may be secret. */
export function describeIssues({ issues }: ZodError): string {
  return issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
