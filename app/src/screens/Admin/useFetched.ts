import { useFocusEffect } from '@react-navigation/native';
import type { AxiosInstance } from 'axios';
import { useCallback, useRef, useState } from 'react';
import { useApi } from '../../contexts';
import { describeError } from '../../services/api/errors';

export interface Fetched<Data> {
  /** Null until the first answer. */
  data: Data | null;
  error: string | null;
  reload: () => void;
}

/** `preview` shows part of the data while the first whole answer is on its way. */
type Fetcher<Data> = (api: AxiosInstance, preview: (data: Data) => void) => Promise<Data>;

/** Fetches each time the screen comes to the front, so it shows what was saved meanwhile. */
export const useFetcher = <Data>(fetcher: Fetcher<Data>): Fetched<Data> => {
  const api = useApi();
  const [data, setData] = useState<Data | null>(null);
  const [error, setError] = useState<string | null>(null);
  const latestRun = useRef(0);

  const reload = useCallback(() => {
    const run = ++latestRun.current;
    setError(null);
    fetcher(api, part => setData(shown => shown ?? part)).then(
      whole => run === latestRun.current && setData(whole),
      (thrown: unknown) => run === latestRun.current && setError(describeError(thrown).message),
    );
  }, [api, fetcher]);
  useFocusEffect(reload);

  return { data, error, reload };
};

export const useFetched = <Data>(path: string): Fetched<Data> =>
  useFetcher(useCallback(async api => (await api.get<Data>(path)).data, [path]));
