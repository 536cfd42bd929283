import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { thisPhone } from '../services/thisPhone';
import { PhoneContext } from './PhoneContext';

interface AppProvidersProps {
  children: ReactNode;
}

export const AppProviders = ({ children }: AppProvidersProps): ReactElement => (
  <PhoneContext value={thisPhone}>
    <View style={styles.fill} onTouchStart={thisPhone.lock.noteTouch}>
      {children}
    </View>
  </PhoneContext>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
