import {
  createContext,
  Fragment,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlays, type Overlays } from './overlays';
import { createOverlayStack, findTopmostModal } from './overlayStack';
import { useServices } from './ServicesProvider';
import { useRequiredContext } from './useRequiredContext';

const OverlaysContext = createContext<Overlays | null>(null);

/**
 * Mounts every overlay as a view above `children`. It avoids `Modal`, because iOS freezes when one
 * is presented while another is being dismissed.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [stack] = useState(createOverlayStack);
  const [overlays] = useState(() => createOverlays(stack, services));
  const { entries } = useStore(stack.store);
  const topmostModal = findTopmostModal(entries);
  const hasModal = topmostModal !== undefined;

  // Subscribing when an overlay opens puts this listener ahead of the navigator's.
  useEffect(() => {
    if (!hasModal) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      overlays.dismissTopOverlay,
    );
    return () => subscription.remove();
  }, [hasModal, overlays]);

  return (
    <OverlaysContext value={overlays}>
      <View style={styles.host}>
        <View aria-hidden={hasModal} collapsable={false} style={styles.content}>
          {children}
        </View>
        {entries.map((entry) => (
          <Fragment key={entry.key}>
            {entry.render({
              isOpen: entry.isOpen,
              isTopmost: entry === topmostModal,
              onExited: entry.remove,
            })}
          </Fragment>
        ))}
      </View>
    </OverlaysContext>
  );
}

/** The returned object and its functions keep their identity. */
export function useOverlays(): Overlays {
  return useRequiredContext(OverlaysContext, 'OverlayProvider');
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
