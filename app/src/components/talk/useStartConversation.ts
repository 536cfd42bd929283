import type { ConversationRequest } from '@caregiver-alerts/contract';
import { useNavigation } from '@react-navigation/native';
import { inbox } from '../../contexts/MessagesContext';
import { useTask } from '../../utils/useTask';
import { useToast } from '../common';

interface StartConversation {
  busy: boolean;
  start: (request: ConversationRequest, beforeShowing?: () => void) => void;
}

export const useStartConversation = (): StartConversation => {
  const navigation = useNavigation();
  const toast = useToast();
  const { busy, run } = useTask(message => toast(message, 'error'));
  return {
    busy,
    start: (request, beforeShowing) =>
      run(async () => {
        const { id } = await inbox.open(request);
        beforeShowing?.();
        navigation.navigate('Conversation', { conversationId: id });
      }),
  };
};
