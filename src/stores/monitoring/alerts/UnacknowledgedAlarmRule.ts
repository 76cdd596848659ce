import {
  formatAlarmCause,
  formatAlarmTitle,
  formatUnacknowledgedCount,
} from '../../../domain/alarms/alarmFormat';
import { type AlarmGroup, includesAlarm } from '../../../domain/alarms/alarmGroup';
import { isActiveAndCritical } from '../../../domain/alarms/severity';
import { MINUTE_MS } from '../../../domain/time';
import { formatClockTime } from '../../../domain/timeFormat';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';

const MIN_CHIME_INTERVAL_MS = 5 * MINUTE_MS;
const SILENCE_DURATION_MS = 10 * MINUTE_MS;

/** The time from a group's first alarm until all of its alarms are acknowledged. */
interface Episode {
  group: AlarmGroup;
  chimeCount: number;
  chimedAtMs: number;
  hasAlarmSinceChime: boolean;
  silencedUntilMs: number;
}

/** One alert for the unacknowledged alarms of each parameter and type. */
export class UnacknowledgedAlarmRule implements AlertRule {
  /** Null until the alarms have loaded. */
  private episodes: Episode[] | null = null;

  constructor(private readonly state: MonitoredState) {}

  evaluateAlerts(timeMs: number): Alert[] {
    const { alarmStore } = this.state;
    if (this.episodes === null && alarmStore.revision === undefined) {
      return [];
    }
    this.episodes = alarmStore.unacknowledgedGroups.map((group) =>
      chimeIfDue(this.updateEpisode(group), timeMs),
    );
    return this.episodes.map((episode) => this.createAlert(episode, timeMs));
  }

  silenceAlerts(timeMs: number): void {
    for (const episode of this.episodes ?? []) {
      if (isUrgent(episode, timeMs)) {
        episode.silencedUntilMs = timeMs + SILENCE_DURATION_MS;
      }
    }
  }

  private updateEpisode(group: AlarmGroup): Episode {
    const episode = this.episodes?.find((candidate) => candidate.group.id === group.id);
    if (episode && includesAlarm(episode.group, group.leadAlarm)) {
      return { ...episode, group };
    }
    if (episode && includesAlarm(group, episode.group.leadAlarm)) {
      return { ...episode, group, hasAlarmSinceChime: true };
    }
    // With an earlier episode, an acknowledgement and a new alarm both fell between two polls.
    return {
      group,
      chimeCount: episode?.chimeCount ?? 0,
      chimedAtMs: -Infinity,
      // Alarms that were open at sign-in chime only if they are urgent.
      hasAlarmSinceChime: this.episodes !== null,
      silencedUntilMs: -Infinity,
    };
  }

  private createAlert(episode: Episode, timeMs: number): Alert {
    const { controller, parameterStore } = this.state;
    const { id, leadAlarm, alarms } = episode.group;
    const parameter = parameterStore.findDescriptor(leadAlarm.parameterKey);
    const sentences = [
      formatAlarmCause(leadAlarm, parameter),
      `Raised at ${formatClockTime(Date.parse(leadAlarm.raisedAt))}.`,
    ];
    if (leadAlarm.clearedAt !== null) {
      sentences.push(`Cleared at ${formatClockTime(Date.parse(leadAlarm.clearedAt))}.`);
    }
    if (alarms.length > 1) {
      sentences.push(formatUnacknowledgedCount(alarms.length));
    }
    return {
      id,
      category: 'alarm',
      title: `${controller.name}: ${formatAlarmTitle(leadAlarm, parameter)}`,
      body: sentences.join(' '),
      chimeCount: episode.chimeCount,
      isUrgent: isUrgent(episode, timeMs),
    };
  }
}

function isUrgent({ group: { leadAlarm }, silencedUntilMs }: Episode, timeMs: number): boolean {
  return isActiveAndCritical(leadAlarm) && timeMs >= silencedUntilMs;
}

function chimeIfDue(episode: Episode, timeMs: number): Episode {
  const isDue =
    (episode.hasAlarmSinceChime || isUrgent(episode, timeMs)) &&
    timeMs >= Math.max(episode.chimedAtMs + MIN_CHIME_INTERVAL_MS, episode.silencedUntilMs);
  return isDue
    ? {
        ...episode,
        chimeCount: episode.chimeCount + 1,
        chimedAtMs: timeMs,
        hasAlarmSinceChime: false,
      }
    : episode;
}
