import type { ReactNode } from 'react';

import type { ParameterKey } from '../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';

export function MissingParameterTile({ parameterKey }: { parameterKey: ParameterKey }): ReactNode {
  return (
    <Card>
      <Column>
        <Text variant="label" color="secondaryText">
          Not reported
        </Text>
        <Text variant="caption" color="secondaryText">
          The controller sends no readable {PARAMETER_TRAITS[parameterKey].noun} value.
        </Text>
      </Column>
    </Card>
  );
}
