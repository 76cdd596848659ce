import { createContext, use, useLayoutEffect } from 'react';

/** Longer than the two taps of a double tap in gloves. */
const GUARD_DURATION_MS = 500;

/** Blocks presses briefly after the controls under the finger have changed. */
export class PressGuard {
  private blockedUntilMs = -Infinity;

  private urgentBlockedUntilMs = -Infinity;

  isBlocking(isUrgent: boolean): boolean {
    return performance.now() < (isUrgent ? this.urgentBlockedUntilMs : this.blockedUntilMs);
  }

  /** Also blocks urgent controls, because a second tap must not silence what the first made ring. */
  blockAllPresses(): void {
    this.blockPresses();
    this.urgentBlockedUntilMs = this.blockedUntilMs;
  }

  readonly blockPresses = (): void => {
    this.blockedUntilMs = performance.now() + GUARD_DURATION_MS;
  };
}

export const PressGuardContext = createContext(new PressGuard());

/** Blocks presses when the calling component appears or disappears, and when `contentKey` changes. */
export function usePressGuard(contentKey?: string | number): void {
  const { blockPresses } = use(PressGuardContext);
  useLayoutEffect(() => {
    blockPresses();
    return blockPresses;
  }, [blockPresses, contentKey]);
}
