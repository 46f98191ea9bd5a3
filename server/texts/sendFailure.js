/** What an SmsGateway throws. `failure` is a key of FAILURE_REASONS. Any other error means "unconfirmed". */
export class SendFailure extends Error {
	constructor(failure, { retryAfterMs } = {}) {
		super(failure);
		this.failure = failure;
		this.retryAfterMs = retryAfterMs;
	}
}
