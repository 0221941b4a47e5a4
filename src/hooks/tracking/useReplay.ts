import { useEffect, useState } from 'react';

import { advanceReplay, type Timeline } from '../../utils/tracking/track';

const FRAME_INTERVAL_MS = 100;
/** Minutes of driving per second of replay. */
const REPLAY_SPEEDS = [1, 4, 10];

export interface Replay {
  timeMs: number;
  isPlaying: boolean;
  speed: number;
  togglePlaying: () => void;
  cycleSpeed: () => void;
  seek: (timeMs: number) => void;
}

/** Opens at the end of `timeline`. Playing from the end starts again at its beginning. */
export function useReplay(timeline: Timeline): Replay {
  const { startMs, endMs } = timeline;
  const [cursorMs, setCursorMs] = useState(Infinity);
  const [isStarted, setIsStarted] = useState(false);
  const [speedIndex, setSpeedIndex] = useState(0);
  const speed = REPLAY_SPEEDS[speedIndex] ?? 1;
  const timeMs = Math.min(endMs, Math.max(startMs, cursorMs));
  const isPlaying = isStarted && timeMs < endMs;

  useEffect(() => {
    if (!isPlaying) return;
    const stepMs = FRAME_INTERVAL_MS * 60 * speed;
    const timer = setInterval(
      () => setCursorMs((current) => advanceReplay(timeline, current, stepMs)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, speed, timeline]);

  return {
    timeMs,
    isPlaying,
    speed,
    togglePlaying: () => {
      if (timeMs === endMs) setCursorMs(startMs);
      setIsStarted(!isPlaying);
    },
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % REPLAY_SPEEDS.length),
    seek: (targetMs) => {
      setIsStarted(false);
      setCursorMs(targetMs);
    },
  };
}
