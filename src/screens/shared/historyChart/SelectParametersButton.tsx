import { type ReactNode, useState } from 'react';

import type { TrendSelection } from '../../../domain/trend/trendSelection';
import { Button } from '../../../ui/Button';
import { ParameterSelectionSheet } from './ParameterSelectionSheet';

export function SelectParametersButton({ selection }: { selection: TrendSelection }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" label="Select parameters" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ParameterSelectionSheet selection={selection} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
