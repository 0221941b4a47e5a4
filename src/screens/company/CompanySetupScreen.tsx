import type { ReactElement } from 'react';

import { CompanyFormFields, companySchema } from '../../components/company/CompanyFormFields';
import { PlantFormFields, plantSchema } from '../../components/sites/PlantFormFields';
import { DashboardHeader, FormScaffold, FormSection, IconButton } from '../../components/ui';
import { useAccount, useSession } from '../../context/session';
import { useSetUpCompany } from '../../hooks/company/useCompany';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useTimeZone } from '../../hooks/useTimeZone';

const TITLE = 'Set up your company';

const validationSchema = companySchema.concat(plantSchema);

export function CompanySetupScreen(): ReactElement {
  const session = useSession();
  const { user } = useAccount();
  const { signOut } = useSignOut();
  const setUpCompany = useSetUpCompany();
  return (
    <FormScaffold
      title={TITLE}
      header={
        <DashboardHeader
          overline={`Welcome, ${user.name}`}
          title={TITLE}
          avatarName={user.name}
          actions={
            <IconButton
              icon="log-out-outline"
              label="Sign out"
              variant="inverse"
              onPress={signOut}
            />
          }
        />
      }
      submitLabel="Finish setup"
      initialValues={{ name: '', timeZone: useTimeZone(), plantName: '', location: null }}
      validationSchema={validationSchema}
      onSubmit={({ plantName, location, ...company }) =>
        setUpCompany({ ...company, plant: { name: plantName, ...location } })
      }
      // An account with a company gets the office screens.
      onSuccess={() => void session.refreshAccount()}
    >
      <FormSection title="Company" description="You can change all of this later.">
        <CompanyFormFields />
      </FormSection>
      <FormSection title="First plant" description="Where your trucks load and wait.">
        <PlantFormFields />
      </FormSection>
    </FormScaffold>
  );
}
