import type { ErrorCode } from '../../protocol/http';
import type { QuotaState } from '../../protocol/quota';

/** The relay's own error code, or the reason why no valid response arrived. */
type RelayClientErrorCode =
  ErrorCode | 'unreachable' | 'timeout' | 'cancelled' | 'invalid_response';

export class RelayClientError extends Error {
  readonly code: RelayClientErrorCode;
  /** Present when `code` is `quota_exhausted`. */
  readonly quota?: QuotaState;

  constructor(code: RelayClientErrorCode, message: string, quota?: QuotaState) {
    super(message);
    this.name = 'RelayClientError';
    this.code = code;
    this.quota = quota;
  }
}
