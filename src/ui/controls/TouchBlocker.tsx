import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The double-tap timeout of Android, and shorter than a screen's or a sheet's entrance. */
const BLOCKING_DURATION_MS = 300;

/**
 * Covers its parent just after it mounts. Otherwise the second tap of a double tap would press
 * whatever the first one brought under the finger.
 */
export function TouchBlocker(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), BLOCKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Blocks touches as each screen of the root stack appears, and not on a change of tab. */
export function RouteTouchBlocker(): ReactNode {
  const segments = useSegments();
  return <TouchBlocker key={segments[0] === '(tabs)' ? segments[0] : segments.join('/')} />;
}
