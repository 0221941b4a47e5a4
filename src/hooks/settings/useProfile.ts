import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { changePassword, updateProfile } from '../../services/resources/profileApi';
import type { PasswordChangeInput, ProfileChangesInput, User } from '../../types/api';

export function useUpdateProfile(): (changes: ProfileChangesInput) => Promise<User> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (changes: ProfileChangesInput) => updateProfile(client, changes),
    meta: { topics: ['account', 'users'] },
  }).mutateAsync;
}

export function useChangePassword(): (change: PasswordChangeInput) => Promise<void> {
  const client = useApiClient();
  return (change) => changePassword(client, change);
}
