import { zip } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { RunDetail } from '../../domain/run/runRecord';
import { SAMPLE_STATUS_LABELS } from '../../domain/samples/cultureSample';
import { createSampleTable } from '../../domain/samples/sampleTable';
import { GuardedPressable } from '../../ui/GuardedPressable';
import { TableRow } from '../../ui/TableRow';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, PRESSED_STYLE, RADII } from '../../ui/theme';
import { useSessionNavigation } from '../routes';
import { ListScreen } from '../shared/layout/ListScreen';
import { AddSampleButton } from '../shared/runs/AddSampleButton';
import { useIsReadOnly } from '../shared/writes/useWriteRestriction';

export const SampleTableScreen = observer(function SampleTableScreen({
  header,
  run,
}: {
  header: ReactNode;
  run: RunDetail;
}) {
  const navigation = useSessionNavigation();
  const isReadOnly = useIsReadOnly('addEvent');
  const styles = useStyles();
  const { headers, rows } = createSampleTable(run);

  return (
    <ListScreen
      header={
        <>
          {header}
          <AddSampleButton runId={run.id} />
          {rows.length === 0 ? (
            <Text color="secondaryText">
              No samples yet. From the second one, this shows the growth rate.
            </Text>
          ) : (
            <TableRow variant="header" cells={headers} />
          )}
        </>
      }
      rows={rows.toReversed().map(({ eventId, status, cells }) => (
        <GuardedPressable
          key={eventId}
          role="button"
          aria-label={[
            SAMPLE_STATUS_LABELS[status],
            ...zip(headers, cells).map((pair) => pair.join(' ')),
          ]
            .filter(Boolean)
            .join(', ')}
          disabled={isReadOnly || status !== 'current'}
          onPress={() => navigation.navigate('Sample', { runId: run.id, eventId })}
          style={({ pressed }) => [styles.row, pressed && PRESSED_STYLE]}
        >
          <TableRow variant={status === 'current' ? 'body' : 'struckOut'} cells={cells} />
          {status !== 'current' && (
            <Text variant="tag" color="secondaryText" style={styles.status}>
              {SAMPLE_STATUS_LABELS[status]}
            </Text>
          )}
        </GuardedPressable>
      ))}
      footer={
        rows.length === 0 ? undefined : (
          <Text variant="caption" color="secondaryText">
            µ is the growth rate since the previous sample.
            {!isReadOnly && ' Tap a sample to correct or withdraw it.'}
          </Text>
        )
      }
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  status: { textAlign: 'center' },
}));
