import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser only stacks the tabs that were visited, where the Tab key would still reach them. */
export const TabScene = ({ children }: { children: ReactNode }): ReactElement => {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <View style={isCovered ? styles.covered : styles.shown}>{children}</View>;
};

const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: 'none' } });
