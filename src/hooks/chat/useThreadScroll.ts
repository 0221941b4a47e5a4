import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { findSequenceAt, type ThreadRow } from '../../utils/chat/threadRows';
import { useThrottledCallback } from '../useThrottledCallback';

const END_TOLERANCE_PX = 32;
/** How much of a row must be on screen before it counts as seen. */
const MIN_VISIBLE_HEIGHT_PX = 24;
const PREFETCH_ROW_COUNT = 12;
const MEASURE_DELAY_MS = 200;

export interface Viewport {
  /** The last entry on screen. */
  visibleSequence: number;
  isAtEnd: boolean;
  isNearFirstRow: boolean;
  isNearLastRow: boolean;
}

interface ThreadScrollOptions {
  rows: ThreadRow[];
  startsAtEnd: boolean;
  hasNewer: boolean;
  /** A change requests another measurement, with which a failed page load is repeated. */
  refreshedAtMs: number;
  onMeasure: (viewport: Viewport) => void;
}

type ScrollProps = Pick<
  FlashListProps<ThreadRow>,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> & { ref: RefObject<FlashListRef<ThreadRow> | null> };

function measureViewport(
  list: FlashListRef<ThreadRow>,
  rows: ThreadRow[],
  hasScrolled: boolean,
): Viewport {
  // Until a scroll event, FlashList assumes its initial row at the top, also where it cannot be.
  const offset = hasScrolled ? list.getAbsoluteLastScrollOffset() : 0;
  const bottom = offset - list.getFirstItemOffset() + list.getWindowSize().height;
  const getTop = (index: number): number => list.getLayout(index)?.y ?? Infinity;
  let endIndex = rows.length - 1;
  while (endIndex >= 0 && bottom - getTop(endIndex) < MIN_VISIBLE_HEIGHT_PX) endIndex -= 1;
  return {
    visibleSequence: findSequenceAt(rows, endIndex),
    isAtEnd: list.getChildContainerDimensions().height - bottom <= END_TOLERANCE_PX,
    isNearFirstRow: list.getFirstVisibleIndex() < PREFETCH_ROW_COUNT,
    isNearLastRow: endIndex >= rows.length - PREFETCH_ROW_COUNT,
  };
}

/**
 * Keeps the end of the list in view until the user scrolls up, and reports what is on screen.
 * FlashList's own callbacks cannot: its autoscroll stops after a row taller than its threshold,
 * and its viewability is by index, so it misses a message that replaces the typing indicator.
 */
export function useThreadScroll({
  rows,
  startsAtEnd,
  hasNewer,
  refreshedAtMs,
  onMeasure,
}: ThreadScrollOptions): ScrollProps {
  const ref = useRef<FlashListRef<ThreadRow>>(null);
  const isFollowingEnd = useRef(startsAtEnd);
  const hasSettled = useRef(false);
  const lastOffset = useRef<number>(undefined);
  const isMotionReduced = useReducedMotion();

  const scrollToEnd = (isAnimated: boolean): void =>
    ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: isAnimated });

  const requestMeasurement = useThrottledCallback(() => {
    if (!ref.current) return;
    const viewport = measureViewport(ref.current, rows, lastOffset.current !== undefined);
    if (viewport.isAtEnd && !hasNewer) isFollowingEnd.current = true;
    // An anchor near the end leaves the list up to `END_TOLERANCE_PX` short of it.
    if (!hasSettled.current && isFollowingEnd.current) scrollToEnd(false);
    hasSettled.current = true;
    onMeasure({ ...viewport, isAtEnd: isFollowingEnd.current });
  }, MEASURE_DELAY_MS);
  useEffect(requestMeasurement, [requestMeasurement, rows, refreshedAtMs]);

  useLayoutEffect(() => {
    if (hasNewer) isFollowingEnd.current = false;
  }, [hasNewer]);

  const followEnd = (isAnimated: boolean): void => {
    if (isFollowingEnd.current) scrollToEnd(isAnimated);
    requestMeasurement();
  };

  return {
    ref,
    onLayout: () => followEnd(false),
    onContentSizeChange: () => followEnd(hasSettled.current && !isMotionReduced),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= END_TOLERANCE_PX) isFollowingEnd.current = !hasNewer;
      else if (contentOffset.y < (lastOffset.current ?? 0)) isFollowingEnd.current = false;
      lastOffset.current = contentOffset.y;
      requestMeasurement();
    },
  };
}
