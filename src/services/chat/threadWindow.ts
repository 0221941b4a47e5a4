import type { LogSegment, ThreadAnchor, UnreadDivider } from '../../types/chat';
import { coversSequence, joinSegments, type PageCursor } from '../../utils/chat/logSegment';
import { createStore } from '../../utils/store';
import type { LogCache } from './logCache';

/** Entries needed before a jump's target, since the oldest loaded entry has no row. */
const MIN_CONTEXT_COUNT = 10;

export interface ThreadWindowState {
  segment?: LogSegment;
  /** A gap separates `segment` from the end of the log. */
  hasNewer: boolean;
  divider?: UnreadDivider;
  /** Undefined until the opening position is known. */
  anchor?: ThreadAnchor;
  /** Changes with every jump, also to the same anchor. */
  jumpCount: number;
}

/** The part of a log that an open thread shows. It grows by pages, and a jump replaces it. */
export class ThreadWindow {
  readonly state = createStore<ThreadWindowState>({ hasNewer: false, jumpCount: 0 });
  private readonly loadingDirections = new Set<string>();
  private latestJumpId = 0;

  constructor(
    private readonly cache: LogCache,
    anchor: ThreadAnchor | undefined,
  ) {
    this.update({ anchor });
  }

  /** Follows the cache. Returns the function that stops following. */
  start(): () => void {
    this.update({});
    return this.cache.subscribe(() => this.update({}));
  }

  async loadOlder(): Promise<void> {
    const { segment } = this.state.get();
    if (segment && segment.after > 0) await this.loadPage('older', { before: segment.after + 1 });
  }

  async loadNewer(): Promise<void> {
    const { segment, hasNewer } = this.state.get();
    if (segment && hasNewer) await this.loadPage('newer', { since: segment.through });
  }

  setDivider(divider: UnreadDivider | undefined): void {
    this.update({ divider });
  }

  showEnd(): void {
    this.latestJumpId += 1;
    this.jump({ type: 'end' }, this.cache.getTail());
  }

  /** Discards every entry held, for when the server's log no longer contains them. */
  async reload(): Promise<void> {
    await this.cache.replaceTail();
    this.showEnd();
  }

  showMessage(sequence: number): Promise<void> {
    return this.jumpToSequence({ type: 'message', sequence }, sequence);
  }

  showDivider({ readSequence }: UnreadDivider): Promise<void> {
    return this.jumpToSequence({ type: 'divider' }, readSequence + 1);
  }

  /** Fetches one page on each side of `sequence` at most, however far away it is. */
  private async jumpToSequence(anchor: ThreadAnchor, sequence: number): Promise<void> {
    const jumpId = (this.latestJumpId += 1);
    let segment = [this.state.get().segment, this.cache.getTail()].find(
      (candidate) => candidate && hasContext(candidate, sequence),
    );
    if (!segment) {
      const pages = await Promise.all([
        this.cache.fetchSegment({ before: sequence }),
        this.cache.fetchSegment({ since: sequence - 1 }),
      ]);
      segment = joinSegments(...pages);
    }
    if (jumpId === this.latestJumpId) this.jump(anchor, segment);
  }

  private jump(anchor: ThreadAnchor, segment: LogSegment | undefined): void {
    this.update({ anchor, segment, jumpCount: this.state.get().jumpCount + 1 });
  }

  private async loadPage(direction: string, cursor: PageCursor): Promise<void> {
    if (this.loadingDirections.has(direction)) return;
    this.loadingDirections.add(direction);
    try {
      const page = await this.cache.fetchSegment(cursor);
      const { segment } = this.state.get();
      this.update({ segment: segment && joinSegments(segment, page) });
    } catch {
      // The list asks again while the edge of the segment is near the screen.
    } finally {
      this.loadingDirections.delete(direction);
    }
  }

  private update(changes: Partial<ThreadWindowState>): void {
    const previousState = this.state.get();
    const state = { ...previousState, ...changes };
    const tail = this.cache.getTail();
    if (tail) {
      state.segment = joinSegments(state.segment ?? tail, tail);
      state.hasNewer = state.segment.through < tail.through;
    }
    const keys = Object.keys(state) as (keyof ThreadWindowState)[];
    if (keys.some((key) => state[key] !== previousState[key])) this.state.set(state);
  }
}

function hasContext(segment: LogSegment, sequence: number): boolean {
  const earlierEntries = segment.entries.filter((entry) => entry.sequence < sequence);
  return (
    coversSequence(segment, sequence) &&
    (segment.after === 0 || earlierEntries.length >= MIN_CONTEXT_COUNT)
  );
}
