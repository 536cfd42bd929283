import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser only stacks the tabs that were visited, where the Tab key would still reach them. */
export const TabScene = ({ children }: { children: ReactNode }): ReactElement => {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  // Hidden in the same way as a covered stack screen, so that public/index.html keeps its layout too.
  return (
    <View aria-hidden={isCovered} style={[styles.scene, isCovered && { display: 'none' }]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ scene: { flex: 1 } });
