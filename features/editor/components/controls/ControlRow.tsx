import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP } from './ScrollRow';

/** A row whose children share its width equally. */
export function ControlRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  cell: { flex: 1 },
});
