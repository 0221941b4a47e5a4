import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIngestKeys } from '../../hooks/company/useIngestKeys';
import { Notice } from '../ui';

/** Tells a manager why a device has never reported, while the company has no ingest key. */
export function MissingIngestKeyNotice({
  device,
}: {
  device: 'tracker' | 'sensor';
}): ReactElement | null {
  const navigation = useNavigation();
  if (useIngestKeys().data?.length !== 0) return null;
  return (
    <Notice
      tone="amber"
      icon="key"
      title={`The ${device} can’t report yet`}
      message="Your company has no ingest key for it."
      action={{ label: 'Create a key', onPress: () => navigation.navigate('IngestKeys') }}
    />
  );
}
