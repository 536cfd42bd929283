import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStorePart } from '../../contexts';
import { calls, useCall } from '../../contexts/CallsContext';
import type { RootScreenProps } from '../../navigation/routes';
import { CallPanel } from './CallPanel';

/** Brings up the Call screen for each new call, placed or incoming. */
export const useShowCalls = (): void => {
  const navigation = useNavigation();
  const key = useStorePart(calls, state => state.call?.key);
  useEffect(() => {
    if (!key) return;
    Keyboard.dismiss();
    navigation.navigate('Call');
  }, [key, navigation]);
};

/** Leaving it does not end the call. */
export const CallScreen = ({ navigation }: RootScreenProps<'Call'>): ReactElement | null => {
  const call = useCall();
  const isOver = useIsFocused() && !call;
  useEffect(() => {
    if (isOver && navigation.canGoBack()) navigation.goBack();
  }, [isOver, navigation]);
  return call && <CallPanel call={call} />;
};
