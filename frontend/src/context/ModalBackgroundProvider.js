import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const ModalCountContext = createContext(null);

/** Hides everything outside Paper's portals from screen readers while `isModalVisible`. */
export function useModalBackground(isModalVisible) {
  const setModalCount = useContext(ModalCountContext);

  useEffect(() => {
    if (!isModalVisible) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isModalVisible, setModalCount]);
}

/**
 * Paper's Modal relies on `accessibilityViewIsModal`, which Android lacks and iOS applies only to
 * sibling views. This provider must be inside PaperProvider, so that portals render outside it.
 */
export default function ModalBackgroundProvider({ children }) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      {/* A collapsable view would reparent the native screens whenever `aria-hidden` changes. */}
      <View aria-hidden={modalCount > 0} collapsable={false} style={styles.background}>
        {children}
      </View>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
