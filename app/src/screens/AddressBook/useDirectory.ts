import type { Group, User } from '@caregiver-alerts/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApi, useResync } from '../../contexts';
import { calls } from '../../contexts/CallsContext';
import { describeError } from '../../services/api/errors';
import { sameJson } from '../../services/store';
import type { Directory } from './contacts';

interface DirectoryState {
  /** The last one that the server gave. */
  directory: Directory | null;
  error: string | null;
}

/** Read again each time that the screen comes into view, as is the microphone's permission. */
export const useDirectory = (): DirectoryState & { reload: () => void } => {
  const api = useApi();
  const navigation = useNavigation();
  const [state, setState] = useState<DirectoryState>({ directory: null, error: null });

  const reload = useCallback(() => {
    void calls.checkMicrophone();
    Promise.all([api.get<User[]>('/users'), api.get<Group[]>('/groups')]).then(
      ([users, groups]) => {
        const fresh = { directory: { users: users.data, groups: groups.data }, error: null };
        setState(last => (sameJson(last, fresh) ? last : fresh));
      },
      thrown => setState(last => ({ ...last, error: describeError(thrown).message })),
    );
  }, [api]);
  useFocusEffect(reload);
  useResync(() => navigation.isFocused() && reload());

  return { ...state, reload };
};
