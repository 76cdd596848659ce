import { observer } from 'mobx-react-lite';

import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import type { RunSection, SessionScreenProps } from '../routes';
import { ExportGuard } from '../shared/ExportGuard';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { SessionLoadStatus } from '../shared/loading/SessionLoadStatus';
import { useReloadWhenLive } from '../shared/loading/useReloadWhenLive';
import { TimelineScreen } from '../shared/runs/TimelineScreen';
import { useSessionStores } from '../shared/storeContexts';
import { useExport } from '../shared/useExport';
import { RunChart } from './RunChart';
import { type ExportFormat, RunExportCard } from './RunExportCard';
import { RunSummary } from './RunSummary';
import { SampleTableScreen } from './SampleTableScreen';

const SECTIONS = ['summary', 'samples', 'chart', 'timeline'] as const;
const SECTION_LABELS: Record<RunSection, string> = {
  summary: 'Summary',
  samples: 'Samples',
  chart: 'Chart',
  timeline: 'Timeline',
};

export const RunRecordScreen = observer(function RunRecordScreen({
  navigation,
  route,
}: SessionScreenProps<'RunRecord'>) {
  const { runId, section } = route.params;
  const { runExportStore, runRecordStore, runStore } = useSessionStores();
  const resource = runRecordStore.details.getResource(runId);
  useReloadWhenLive(resource, runStore.isRunInProgress && runStore.run?.id === runId);
  // Held here, so that an export continues in another section.
  const runExport = useExport<ExportFormat>((format, options) =>
    format === 'report'
      ? runExportStore.exportReport(runId, options)
      : runExportStore.exportTable(runId, options),
  );

  const run = resource.value;
  const status = (
    <SessionLoadStatus
      isIncomplete={run === null}
      error={resource.error}
      onRetry={() => void resource.loadValue()}
    />
  );
  if (!run) {
    return <SessionScreen>{status}</SessionScreen>;
  }
  const header = (
    <>
      <Text role="heading" variant="title">
        {run.name}
      </Text>
      <SegmentedControl
        accessibleName="Section"
        values={SECTIONS}
        labels={SECTION_LABELS}
        selectedValue={section}
        onSelect={(newSection) => navigation.setParams({ section: newSection })}
      />
      {status}
      {runExport.isRunning && <ExportGuard />}
    </>
  );

  switch (section) {
    case 'summary':
      return (
        <SessionScreen>
          {header}
          <RunExportCard runExport={runExport} />
          <RunSummary run={run} />
        </SessionScreen>
      );
    case 'samples':
      return <SampleTableScreen header={header} run={run} />;
    case 'chart':
      return (
        <SessionScreen>
          {header}
          <RunChart run={run} />
        </SessionScreen>
      );
    case 'timeline':
      return (
        <TimelineScreen
          header={header}
          run={run}
          from={run.startedAt}
          to={run.endedAt ?? undefined}
        />
      );
  }
});
