import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../api/lists';
import { ACCOUNT_SCOPE } from '../api/query-keys';
import { useAccount } from '../api/scope';
import { showErrorToast } from './toast';

const STORAGE_KEY = 'dismissed-reminder-ids';
const MAX_STORED_COUNT = 200;

interface DismissedReminders {
  /** Undefined until the stored ids have been read. */
  dismissedIds: string[] | undefined;
  dismissReminder: (reminderId: string) => void;
}

export function useDismissedReminders(): DismissedReminders {
  const { storage } = useAccount();
  const { data: dismissedIds, refetch } = useQuery({
    queryKey: [ACCOUNT_SCOPE, STORAGE_KEY],
    queryFn: async () => (await storage.readValue<string[]>(STORAGE_KEY)) ?? [],
    ...TRANSIENT_QUERY_OPTIONS,
  });

  function dismissReminder(reminderId: string): void {
    const reminderIds = [reminderId, ...(dismissedIds ?? [])].slice(0, MAX_STORED_COUNT);
    storage.writeValue(STORAGE_KEY, reminderIds).then(() => refetch(), showErrorToast);
  }

  return { dismissedIds, dismissReminder };
}
