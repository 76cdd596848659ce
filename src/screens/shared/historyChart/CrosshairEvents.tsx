import type { ReactNode } from 'react';

import { type ControllerEvent, getEventTimeMs } from '../../../domain/run/event';
import { formatClockTime } from '../../../domain/timeFormat';
import { isInRange, type TimeRange } from '../../../domain/trend/trend';
import { Text } from '../../../ui/Text';

const MAX_LISTED_EVENT_COUNT = 4;

interface CrosshairEventsProps {
  events: readonly ControllerEvent[];
  crosshairRange: TimeRange;
}

export function CrosshairEvents({ events, crosshairRange }: CrosshairEventsProps): ReactNode {
  const nearbyEvents = events
    .filter((event) => isInRange(getEventTimeMs(event), crosshairRange))
    // Notes come first, because one is often followed by a burst of changes.
    .sort((first, second) => Number(second.type === 'note') - Number(first.type === 'note'));
  const hiddenCount = nearbyEvents.length - MAX_LISTED_EVENT_COUNT;
  return (
    <>
      {nearbyEvents.slice(0, MAX_LISTED_EVENT_COUNT).map((event) => (
        <Text key={event.id} variant="caption">
          ◆ {formatClockTime(getEventTimeMs(event))} {event.text}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="secondaryText">
          Zoom in to see {hiddenCount} more.
        </Text>
      )}
    </>
  );
}
