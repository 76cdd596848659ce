import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRowContent, type RowText } from './ListRowContent';
import { SPACING } from './theme';
import { useScaledWidth } from './useScaledWidth';

const MIN_INLINE_WIDTH = 340;

interface ActionRowProps extends RowText {
  button: ReactNode;
}

/** A row of a `List` with a button beside its text, or below it in a narrow window. */
export function ActionRow({ button, ...text }: ActionRowProps): ReactNode {
  const isInline = useScaledWidth() >= MIN_INLINE_WIDTH;
  if (isInline) {
    return <ListRowContent {...text} accessory={button} />;
  }
  return (
    <>
      <ListRowContent {...text} />
      {button && <View style={styles.button}>{button}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: SPACING.large },
});
