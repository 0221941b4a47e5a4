import type { UserRow } from '../../db/schema/users.ts';

export const PERMISSIONS = [
  'signed_in',
  'set_up_company',
  'view_company',
  'dispatch',
  'manage_users',
  'manage_company',
  'top_up',
  'view_topups',
  'view_trips',
  'drive',
  'view_tanks',
  'operate_tanks',
  'chat',
  'desk',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export function getPermissions(
  user: Pick<UserRow, 'role' | 'companyId' | 'tankPermission'>,
): Permission[] {
  const hasCompany = user.companyId !== null;
  const isDesk = user.role === 'desk';
  const isManager = hasCompany && user.role === 'manager';
  const isOfficeUser = isManager || user.role === 'dispatcher';
  const isTankOperator = hasCompany && user.tankPermission;
  const isGranted: Record<Permission, boolean> = {
    signed_in: true,
    // Kept after setup, so that a retry of a lost setup response succeeds.
    set_up_company: user.role === 'manager',
    view_company: hasCompany,
    dispatch: isOfficeUser,
    manage_users: isManager,
    manage_company: isManager,
    top_up: isManager,
    view_topups: isOfficeUser || isDesk,
    view_trips: hasCompany,
    drive: user.role === 'driver',
    view_tanks: isOfficeUser || isTankOperator,
    operate_tanks: isTankOperator,
    chat: isOfficeUser || isDesk,
    desk: isDesk,
  };
  return PERMISSIONS.filter((permission) => isGranted[permission]);
}
