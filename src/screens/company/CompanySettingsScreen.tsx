import type { ReactElement } from 'react';

import { CompanyFormFields, companySchema } from '../../components/company/CompanyFormFields';
import { FormScaffold, FormSection, NumberField } from '../../components/ui';
import { useAccount } from '../../context/session';
import { useUpdateCompany } from '../../hooks/company/useCompany';
import { useTimeZone } from '../../hooks/useTimeZone';
import { createNumberSchema, toNumberInput } from '../../utils/numberInput';

const validationSchema = companySchema.shape({
  concreteAgeLimitMinutes: createNumberSchema({
    requiredMessage: 'Enter the limit in minutes',
    decimalPlaces: 0,
  }),
});

export function CompanySettingsScreen(): ReactElement {
  const { company } = useAccount();
  const updateCompany = useUpdateCompany();
  return (
    <FormScaffold
      title="Company settings"
      subtitle="These apply to everyone"
      submitLabel="Save settings"
      successMessage="Settings saved"
      initialValues={{
        name: company?.name ?? '',
        timeZone: useTimeZone(),
        concreteAgeLimitMinutes: toNumberInput(company?.concreteAgeLimitMinutes),
      }}
      validationSchema={validationSchema}
      onSubmit={(changes) => updateCompany(changes)}
    >
      <FormSection title="Company">
        <CompanyFormFields />
      </FormSection>
      <FormSection title="Dispatch">
        <NumberField
          name="concreteAgeLimitMinutes"
          label="Concrete age limit"
          suffix="min"
          isInteger
          hint="Counted from Loaded to Unloaded. A trip turns amber at 80% of the limit and red past it."
        />
      </FormSection>
    </FormScaffold>
  );
}
