import type { ReactElement } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { formatDateTimeUnlessToday } from '../../../utils/dateFormat';
import { Notice } from '../display/Notice';
import type { QueryState } from './queryState';

interface StaleDataNoticeProps {
  query: Pick<QueryState<unknown>, 'error' | 'dataUpdatedAt' | 'refetch'>;
  isFullWidth?: boolean;
}

/** Dates cached content while the phone is offline or the last refetch failed. */
export function StaleDataNotice({
  query,
  isFullWidth = true,
}: StaleDataNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return null;
  return <LastUpdatedNotice query={query} isFullWidth={isFullWidth} isOnline={isOnline} />;
}

function LastUpdatedNotice({
  query,
  isFullWidth,
  isOnline,
}: StaleDataNoticeProps & { isOnline: boolean }): ReactElement {
  const timeZone = useTimeZone();
  const now = useNow(60_000);
  const lastUpdated = formatDateTimeUnlessToday(query.dataUpdatedAt, timeZone, now);
  const cause = isOnline ? 'Couldn’t refresh' : 'Offline';
  return (
    <Notice
      tone="amber"
      icon="cloud-offline"
      isFullWidth={isFullWidth}
      message={query.dataUpdatedAt > 0 ? `${cause} · last updated ${lastUpdated}` : cause}
      action={isOnline ? { label: 'Retry', onPress: () => void query.refetch() } : undefined}
    />
  );
}
