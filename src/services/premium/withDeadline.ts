import { PremiumError } from '../../domain/premium/premiumError';

const DEADLINE_MS = 30_000;

/** Rejects with `timeout` after `DEADLINE_MS`. Firebase's own timeout excludes the token refresh. */
export function withDeadline<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new PremiumError('timeout')), DEADLINE_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
