import { Linking } from 'react-native';
import { dialLink } from '../../services/calls/dialLink';
import { useToast } from '../common';

/** Opens the device's dialer, which needs neither the server nor this app's microphone access. */
export const useDialer = (): ((number: string) => void) => {
  const toast = useToast();
  return number =>
    void Linking.openURL(dialLink(number)).catch(() =>
      toast(`This device cannot dial. Call ${number} from a telephone.`, 'error'),
    );
};
