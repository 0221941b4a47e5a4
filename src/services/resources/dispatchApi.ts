import type { Board, Suggestions } from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function fetchBoard(client: ApiClient): Promise<Board> {
  return client.get('/dispatch/board');
}

export function fetchSuggestions(client: ApiClient, taskId: string): Promise<Suggestions> {
  return client.get(`/tasks/${taskId}/suggestions`);
}
