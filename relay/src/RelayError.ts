import type { ErrorCode } from '../../src/protocol/http';
import type { Quota } from '../../src/protocol/quota';

interface RelayErrorOptions extends ErrorOptions {
  quota?: Quota;
}

/** An expected failure. The client receives `code`, `message` and `quota`; the log gets `cause`. */
export class RelayError extends Error {
  readonly code: ErrorCode;
  readonly quota: Quota | undefined;

  constructor(code: ErrorCode, message: string, options: RelayErrorOptions = {}) {
    super(message, options);
    this.name = 'RelayError';
    this.code = code;
    this.quota = options.quota;
  }
}
