import { SECOND_MS } from '../../../domain/time';
import type { Alert, AlertRule } from './Alert';

const TEST_DURATION_MS = 10 * SECOND_MS;

/** Lets the user hear what a critical alarm does on this phone. */
export class TestAlertRule implements AlertRule {
  private endsAtMs = -Infinity;
  private testCount = 0;

  startTest(timeMs: number): void {
    this.endsAtMs = timeMs + TEST_DURATION_MS;
    this.testCount += 1;
  }

  evaluateAlerts(timeMs: number): Alert[] {
    if (timeMs >= this.endsAtMs) {
      return [];
    }
    return [
      {
        id: 'test',
        category: 'alarm',
        title: 'Test alarm',
        body: 'A critical alarm will look and sound like this.',
        chimeCount: this.testCount,
        isUrgent: true,
      },
    ];
  }

  silenceAlerts(): void {
    this.endsAtMs = -Infinity;
  }
}
