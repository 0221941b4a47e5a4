import type { ReactElement } from 'react';
import { boolean, mixed, string } from 'yup';

import {
  AssignedPasswordField,
  ContactFields,
  UsernameField,
} from '../../components/people/AccountFields';
import { PersonAccessSection } from '../../components/people/PersonAccessSection';
import {
  FormScaffold,
  FormSection,
  RecordLoader,
  SelectField,
  SwitchField,
  useConfirm,
  type Option,
} from '../../components/ui';
import { useAccount } from '../../context/session';
import { useSaveUser, useUser } from '../../hooks/people/useUsers';
import type { CompanyRole, CompanyUser, NewUserInput } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { newAccountSchema } from '../../utils/people/accountSchemas';
import { roleStyles } from '../../utils/people/roles';

const EDIT_TITLE = 'Edit person';

const ROLE_OPTIONS: Option<CompanyRole>[] = [
  { value: 'driver', label: roleStyles.driver.label, description: 'Sees only their own trips.' },
  {
    value: 'dispatcher',
    label: roleStyles.dispatcher.label,
    description: 'Runs tasks, trucks and reports.',
  },
  {
    value: 'manager',
    label: roleStyles.manager.label,
    description: 'Runs everything, including people, top-ups and settings.',
  },
];

const newPersonSchema = newAccountSchema.shape({
  role: mixed<CompanyRole>().required(),
  tankPermission: boolean().required(),
});
const storedPersonSchema = newPersonSchema.shape({ password: string().default('') });

function getRoleHint(user: CompanyUser | undefined, role: string): string | undefined {
  if (user?.vehicle && role !== 'driver')
    return `Saving takes ${user.name} off ${user.vehicle.plate}.`;
  return ROLE_OPTIONS.find(({ value }) => value === role)?.description;
}

function PersonForm({
  user,
  initialRole = 'driver',
}: {
  user?: CompanyUser;
  initialRole?: CompanyRole;
}): ReactElement {
  const saveUser = useSaveUser(user);
  const confirm = useConfirm();
  const isCurrentUser = useAccount().user.id === user?.id;

  async function submitPerson(fields: NewUserInput): Promise<CompanyUser | false> {
    const isSelfDemotion = isCurrentUser && fields.role !== 'manager';
    const confirmation = {
      title: 'Stop being a manager?',
      message: 'Only another manager can give you the role back.',
      confirmLabel: 'Change my role',
      isDestructive: true,
    };
    if (isSelfDemotion && !(await confirm(confirmation))) return false;
    return saveUser(fields);
  }

  return (
    <FormScaffold
      title={user ? EDIT_TITLE : 'New person'}
      subtitle={user?.active === false ? `${user.name} · Deactivated` : user?.name}
      submitLabel="Save person"
      successMessage={({ name }: CompanyUser) => `${name} saved`}
      initialValues={{
        name: user?.name ?? '',
        phone: user?.phone ?? '',
        username: user?.username ?? '',
        password: '',
        role: user?.role ?? initialRole,
        tankPermission: user?.tankPermission ?? false,
      }}
      validationSchema={user ? storedPersonSchema : newPersonSchema}
      onSubmit={submitPerson}
    >
      {({ values }) => (
        <>
          <FormSection title="Account">
            <ContactFields />
            <UsernameField />
            {!user && <AssignedPasswordField />}
          </FormSection>
          <FormSection title="Access">
            <SelectField
              name="role"
              label="Role"
              options={ROLE_OPTIONS}
              hint={getRoleHint(user, values.role)}
              disabledReason={user?.hasOpenTrip ? 'The role can’t change during a trip.' : null}
            />
            <SwitchField
              name="tankPermission"
              label="Tank permission"
              description="Records refills, calibrates and gets low-level alarms."
            />
          </FormSection>
          {user && !isCurrentUser && <PersonAccessSection user={user} />}
        </>
      )}
    </FormScaffold>
  );
}

function StoredPersonForm({ userId }: { userId: string }): ReactElement {
  return (
    <RecordLoader title={EDIT_TITLE} query={useUser(userId)}>
      {(user) => <PersonForm user={user} />}
    </RecordLoader>
  );
}

export function PersonEditScreen({ route }: ScreenProps<'PersonEdit'>): ReactElement {
  const { userId, role } = route.params ?? {};
  return userId ? <StoredPersonForm userId={userId} /> : <PersonForm initialRole={role} />;
}
