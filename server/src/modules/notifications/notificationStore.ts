import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { cachePreparedStatement, type Queryable } from '../../db/client.ts';
import {
  installations,
  mutedNotificationTypes,
  notifications,
  pendingDeliveries,
  type NotificationType,
} from '../../db/schema/notifications.ts';
import { IS_DESK_USER, users } from '../../db/schema/users.ts';
import { buildUserPublication } from '../../lib/events.ts';

export type Recipients =
  | { group: 'user'; userId: string }
  | { group: 'desk' }
  | { group: 'managers' | 'office' | 'tankOperators'; companyId: string };

interface NotificationContent {
  type: NotificationType;
  title: string;
  body: string;
  subjectId: string;
  messageId?: string;
  createdAt: Date;
}

const { placeholder } = sql;

function prepareInsert(
  name: string,
  ...conditions: [SQL, ...SQL[]]
): ReturnType<typeof cachePreparedStatement> {
  return cachePreparedStatement(
    name,
    sql`
    with inserted as (
      insert into ${notifications} (user_id, type, title, body, subject_id, message_id, created_at)
      select ${users.id}, ${placeholder('type')}, ${placeholder('title')}, ${placeholder('body')},
        ${placeholder('subjectId')}, ${placeholder('messageId')}, ${placeholder('createdAt')}
      from ${users}
      where ${and(...conditions)} and ${users.active} and not exists (
        select from ${mutedNotificationTypes} as muted
        where muted.user_id = ${users.id} and muted.type = ${placeholder('type')})
      returning id, user_id
    ), pending as (
      insert into ${pendingDeliveries} (installation_id, notification_id)
      select ${installations.id}, inserted.id from inserted join ${installations} using (user_id)
    )
    select ${buildUserPublication('notifications', sql`user_id`)} from inserted`,
  );
}

const IS_IN_COMPANY = eq(users.companyId, placeholder('companyId'));

const INSERT_STATEMENTS = {
  user: prepareInsert('notify_user', eq(users.id, placeholder('userId'))),
  desk: prepareInsert('notify_desk', IS_DESK_USER),
  managers: prepareInsert('notify_managers', IS_IN_COMPANY, eq(users.role, 'manager')),
  office: prepareInsert(
    'notify_office',
    IS_IN_COMPANY,
    inArray(users.role, ['manager', 'dispatcher']),
  ),
  tankOperators: prepareInsert(
    'notify_tank_operators',
    IS_IN_COMPANY,
    eq(users.tankPermission, true),
  ),
};

/**
 * Notifies the recipients that are active and have not muted the type.
 * Call it in the transaction that causes the notification.
 */
export async function notifyUsers(
  tx: Queryable,
  recipients: Recipients,
  content: NotificationContent,
): Promise<void> {
  const getStatement = INSERT_STATEMENTS[recipients.group];
  await getStatement(tx).execute({ messageId: null, ...content, ...recipients });
}
