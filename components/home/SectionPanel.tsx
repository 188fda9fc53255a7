import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const PRELOAD_DELAY_MS = 500;

interface SectionPanelProps {
  label: string;
  isVisible: boolean;
  children: ReactNode;
}

/**
 * A hidden panel stays laid out, which keeps its scroll position and makes switching instant.
 * One that starts hidden mounts after a delay, so that it does not slow down start-up.
 */
export function SectionPanel({ label, isVisible, children }: SectionPanelProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isVisible);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      role="tabpanel"
      aria-label={label}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {(isVisible || isMounted) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { transform: [{ translateX: '-300%' }], contentVisibility: 'hidden' },
});
