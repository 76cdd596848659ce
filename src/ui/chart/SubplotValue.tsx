import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import type { SubplotModel } from './chartModel';

export const SubplotValue = memo(function SubplotValue({
  valueText,
  comparisonText,
  isOutdated,
}: Pick<SubplotModel, 'valueText' | 'comparisonText' | 'isOutdated'>) {
  return (
    <Text
      variant="captionStrong"
      color={isOutdated ? 'secondaryText' : 'text'}
      style={styles.value}
    >
      {valueText}
      {comparisonText !== undefined && (
        <Text variant="caption" color="secondaryText">
          {' '}
          · {comparisonText}
        </Text>
      )}
    </Text>
  );
});

const styles = StyleSheet.create({ value: { marginLeft: 'auto' } });
