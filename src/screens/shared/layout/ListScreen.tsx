import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ScreenFrame } from '../../../ui/ScreenFrame';
import { SPACING } from '../../../ui/theme';
import { SessionBanners } from '../session/SessionBanners';

export interface ListScreenProps {
  /** Stays mounted while it is scrolled away, so it can hold a form. */
  header?: ReactElement;
  /** Elements with unique keys. Only those near the viewport are mounted. */
  rows: readonly ReactElement[];
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A signed-in screen for a list of any length. */
export function ListScreen({ header, rows, footer, onEndReached }: ListScreenProps): ReactNode {
  return (
    <ScreenFrame banner={<SessionBanners />}>
      {(scrollProps) => (
        <FlatList
          {...scrollProps}
          // Android's default detaches off-screen views, which takes the focus from a field in `header`.
          removeClippedSubviews={false}
          data={rows}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.row}
          ListFooterComponent={footer}
          onEndReached={onEndReached}
        />
      )}
    </ScreenFrame>
  );
}

function renderRow({ item }: { item: ReactElement }): ReactElement {
  return <View style={styles.row}>{item}</View>;
}

const styles = StyleSheet.create({
  row: { gap: SPACING.medium, paddingBottom: SPACING.small },
});
