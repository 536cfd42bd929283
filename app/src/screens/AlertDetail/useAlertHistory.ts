import type { Alert, AlertWithHistory } from '@caregiver-alerts/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAlert, useApi, useConnection, useLock } from '../../contexts';
import { describeError, isRefusal } from '../../services/api/errors';

const POLL_MS = 3000;

interface AlertHistory {
  /** The newer of the cached alert and the fetched one. */
  alert: Alert | undefined;
  history: AlertWithHistory | null;
  error: string | null;
}

/** Receipts are not pushed, so the history is fetched on each change, and polled while untaken. */
export const useAlertHistory = (alertId: string): AlertHistory => {
  const api = useApi();
  const cached = useAlert(alertId);
  const { locked } = useLock();
  const offline = useConnection() === 'offline';
  const watching = useIsFocused() && !locked && !offline;
  const [history, setHistory] = useState<AlertWithHistory | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    if (!watching) return;
    const leaving = new AbortController();
    let poll: ReturnType<typeof setTimeout> | undefined;
    const fetchHistory = async () => {
      try {
        const { data } = await api.get<AlertWithHistory>(`/alerts/${alertId}`, {
          signal: leaving.signal,
        });
        setHistory(data);
        setError(null);
        if (data.state !== 'untaken') return;
      } catch (thrown) {
        if (leaving.signal.aborted) return;
        setError(describeError(thrown).message);
        if (isRefusal(thrown)) return;
      }
      if (!leaving.signal.aborted) poll = setTimeout(fetchHistory, POLL_MS);
    };
    void fetchHistory();
    return () => {
      leaving.abort();
      clearTimeout(poll);
    };
  }, [api, alertId, watching, cached?.version]);

  const alert = history && history.version > (cached?.version ?? -1) ? history : cached;
  return { alert, history, error };
};
