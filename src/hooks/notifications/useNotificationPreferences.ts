import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useSnackbar } from '../../components/ui';
import { useApiClient } from '../../context/session';
import {
  fetchNotificationPreferences,
  setNotificationPreference,
} from '../../services/resources/notificationsApi';
import type { NotificationPreferences } from '../../types/api';
import { getErrorMessage } from '../../utils/requestError';
import { useScreenQuery } from '../useScreenQuery';

type Preference = NotificationPreferences['items'][number];

const QUERY_KEY = ['notificationPreferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchNotificationPreferences(client),
    meta: { topics: ['account'] },
  });
}

/** The switch moves at once, and moves back if the save fails. */
export function useSetNotificationPreference(): (preference: Preference) => void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const snackbar = useSnackbar();

  function cachePreference(preference: Preference): void {
    queryClient.setQueryData<NotificationPreferences>(
      QUERY_KEY,
      (data) =>
        data && {
          items: data.items.map((item) => (item.type === preference.type ? preference : item)),
        },
    );
  }

  return useMutation({
    // One scope sends quick taps in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ type, isEnabled }: Preference) =>
      setNotificationPreference(client, type, isEnabled),
    onMutate: async (preference) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      cachePreference(preference);
    },
    onError: (error, { type, isEnabled }) => {
      cachePreference({ type, isEnabled: !isEnabled });
      snackbar.showError(getErrorMessage(error));
    },
  }).mutate;
}
