import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { getRunHours, type RunDetail, type RunTimes } from '../../../domain/run/runRecord';
import { TIMELINE_KINDS, type TimelineKind } from '../../../domain/run/timeline';
import type { TimelineQuery } from '../../../stores/session/runs/TimelineStore';
import { FilterPicker } from '../../../ui/FilterPicker';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Text } from '../../../ui/Text';
import { PagedListScreen } from '../layout/PagedListScreen';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

const KIND_LABELS: Record<TimelineKind, string> = {
  alarm: 'Alarms',
  change: 'Changes',
  sample: 'Samples',
  note: 'Notes',
};

interface TimelineScreenProps extends Omit<TimelineQuery, 'kind'> {
  header: ReactNode;
  /** The run that hours count from. */
  run: (RunTimes & Partial<Pick<RunDetail, 'sampleEvents'>>) | undefined;
  /** A change fetches new events immediately. */
  refreshKey?: number;
}

/** A screen that lists alarms, changes, samples and notes below its `header`. */
export const TimelineScreen = observer(function TimelineScreen({
  header,
  run,
  from,
  to,
  refreshKey,
}: TimelineScreenProps) {
  const [kind, setKind] = useState<TimelineKind>();
  const store = useTimeline({ from, to, kind }, refreshKey);

  const entries = store.listEntries(run?.sampleEvents);
  return (
    <PagedListScreen
      pages={store}
      header={
        <>
          {header}
          <SectionTitle title="Timeline" />
          <FilterPicker
            title="Filter the timeline"
            unfilteredLabel="Everything"
            options={TIMELINE_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }))}
            selectedValue={kind}
            onSelect={setKind}
          />
          {entries.length === 0 && !store.hasMore && (
            <Text color="secondaryText">
              {kind
                ? 'None. Change the filter to see other entries.'
                : 'Every alarm, change, sample and note will be listed here.'}
            </Text>
          )}
        </>
      }
      rows={entries.map((entry) => (
        <TimelineRow key={entry.id} {...entry} runHours={getRunHours(entry.timeMs, run)} />
      ))}
    />
  );
});
