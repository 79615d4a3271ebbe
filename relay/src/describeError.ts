/** Returns the messages of `error` and its causes. Other properties may hold a photo or a key. */
export function describeError(error: unknown): string {
  const { message, errors = [], cause } = error as Partial<AggregateError>;
  // Node reports a host that refuses every address as an AggregateError with an empty message.
  const description = message || errors.map(describeError).join('; ');
  return cause ? `${description}: ${describeError(cause)}` : description;
}
