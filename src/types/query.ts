import type { EventTopic } from './api';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is refetched after a server event or a mutation with one of these topics. */
      topics?: EventTopic[];
      /** False keeps the result out of the offline cache; use it for searches and long tracks. */
      persist?: boolean;
    };
    mutationMeta: {
      /** The topics that the mutation changes. Their queries are refetched when it settles. */
      topics?: EventTopic[];
    };
  }
}
