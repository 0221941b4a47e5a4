import type { ComponentProps, ReactElement } from 'react';

import { useSignatureEntries } from '../../hooks/driver/useSignature';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StageEntry } from '../../types/driver';
import { formatCount } from '../../utils/numberFormat';
import { Notice, StaleDataNotice } from '../ui';

interface SyncNoticeProps extends Pick<ComponentProps<typeof StaleDataNotice>, 'query'> {
  stageEntries: StageEntry[];
}

/** Counts what cannot be sent. With nothing waiting, it dates the cached trip instead. */
export function SyncNotice({ query, stageEntries }: SyncNoticeProps): ReactElement {
  const isOnline = useIsOnline();
  const steps = stageEntries.filter(({ status }) => status !== 'failed');
  const photos = useSignatureEntries().filter(({ status }) => status !== 'failed');
  const isBlocked = [...steps, ...photos].some(({ failureCount }) => !isOnline || failureCount > 0);
  if (!isBlocked) return <StaleDataNotice query={query} isFullWidth={false} />;

  const counts = [
    steps.length > 0 && formatCount(steps.length, 'step'),
    photos.length > 0 && formatCount(photos.length, 'photo'),
  ];
  const cause = isOnline ? 'Trying again' : 'No signal';
  return (
    <Notice
      tone="amber"
      icon="cloud-offline"
      message={`${cause} · ${counts.filter(Boolean).join(' and ')} waiting to send`}
    />
  );
}
