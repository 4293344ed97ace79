import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills the panel's remaining height, with `children` evenly spaced. */
export function PanelSection({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, justifyContent: 'space-evenly' },
});
