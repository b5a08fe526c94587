import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useScheme } from './theme';

/** Keeps the system's clock and icons readable on the palette in force. The last one mounted wins. */
export function ThemedStatusBar(): ReactNode {
  return <StatusBar barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'} />;
}
