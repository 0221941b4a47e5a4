import type { PasswordChangeInput, ProfileChangesInput, User } from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function updateProfile(client: ApiClient, changes: ProfileChangesInput): Promise<User> {
  return client.patch('/profile', changes);
}

export function changePassword(client: ApiClient, change: PasswordChangeInput): Promise<void> {
  return client.put('/profile/password', change);
}
