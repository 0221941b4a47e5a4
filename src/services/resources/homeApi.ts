import type { HomeSummary } from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function fetchHomeSummary(client: ApiClient): Promise<HomeSummary> {
  return client.get('/home');
}
