export interface RateLimiter {
  /** Resolves in call order, at least `intervalMs` after the previous call resolved. */
  acquirePermit(): Promise<void>;
}

export function createRateLimiter(intervalMs: number): RateLimiter {
  let nextPermit = Promise.resolve();
  return {
    acquirePermit() {
      const permit = nextPermit;
      nextPermit = permit.then(() => new Promise((resolve) => setTimeout(resolve, intervalMs)));
      return permit;
    },
  };
}
