import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../../theme';
import { Notice } from '../display/Notice';

const RETRY_DELAY_MS = 15_000;

/** A spinner, which offers Retry once the load has stalled. */
export function LoadingIndicator({ onRetry }: { onRetry: () => void }): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  const handleRetry = (): void => {
    setIsSlow(false);
    onRetry();
  };

  return (
    <>
      <ActivityIndicator
        accessible
        role="progressbar"
        accessibilityLabel="Loading"
        color={colors.primary}
      />
      {isSlow && (
        <Notice
          tone="amber"
          icon="time"
          message="This is taking longer than usual."
          action={{ label: 'Retry', onPress: handleRetry }}
        />
      )}
    </>
  );
}
