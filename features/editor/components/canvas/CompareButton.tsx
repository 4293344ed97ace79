import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CanvasButton } from './CanvasButton';
import { StatusLabel } from './StatusLabel';

/** Shows the original while held. A screen reader cannot hold, so its activation toggles. */
export function CompareButton({
  isComparing,
}: {
  isComparing: SharedValue<boolean>;
}): ReactElement {
  const [showsOriginal, setShowsOriginal] = useState(false);

  useEffect(() => {
    isComparing.set(showsOriginal);
    return () => isComparing.set(false);
  }, [isComparing, showsOriginal]);

  return (
    <>
      {showsOriginal && <StatusLabel text="Original" />}
      <CanvasButton
        icon="eye"
        accessibilityLabel="Compare with original"
        aria-selected={showsOriginal}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setShowsOriginal(!showsOriginal)}
        onAccessibilityTap={() => setShowsOriginal(!showsOriginal)}
        onPressIn={() => setShowsOriginal(true)}
        onPressOut={() => setShowsOriginal(false)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: 2, bottom: 2 },
});
