import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { priceSchema } from '../../components/topups/priceSchema';
import {
  FormScaffold,
  FormSection,
  NumberField,
  RecordLoader,
  SelectField,
  TextField,
  useConfirm,
} from '../../components/ui';
import { usePricing, useSavePricing } from '../../hooks/topups/usePricing';
import type { Pricing } from '../../types/api';
import { toNumberInput } from '../../utils/numberInput';

const pricingSchema = object({
  currency: string().required('Choose a currency'),
  defaultPackagePrice: priceSchema,
  paymentInstructions: string().default(''),
});

export function PricesScreen(): ReactElement {
  const query = usePricing();
  const savePricing = useSavePricing();
  const confirm = useConfirm();

  const submitPricing = async (pricing: Pricing): Promise<Pricing | false> => {
    const isConfirmed =
      pricing.currency === query.data?.pricing.currency ||
      (await confirm({
        title: `Charge in ${pricing.currency}?`,
        message: `Prices aren’t converted: each customer’s own price keeps its figure, now in ${pricing.currency}. Submitted orders don’t change.`,
        confirmLabel: 'Change currency',
      }));
    return isConfirmed && savePricing.mutateAsync(pricing);
  };

  return (
    <RecordLoader title="Prices" query={query}>
      {({ pricing, currencies }) => (
        <FormScaffold
          title="Prices"
          subtitle="For every customer’s top-ups"
          initialValues={{
            ...pricing,
            defaultPackagePrice: toNumberInput(pricing.defaultPackagePrice),
          }}
          validationSchema={pricingSchema}
          submitLabel="Save prices"
          successMessage="Prices saved"
          onSubmit={submitPricing}
        >
          {({ values }) => (
            <>
              <FormSection title="Price">
                <SelectField
                  name="currency"
                  label="Currency"
                  options={currencies.map(({ code, name }) => ({
                    value: code,
                    label: `${code} · ${name}`,
                  }))}
                />
                <NumberField
                  name="defaultPackagePrice"
                  label="Default price per truck and month"
                  suffix={values.currency}
                  hint="A customer’s own price, set under Customers, replaces it."
                />
              </FormSection>
              <FormSection title="Payment">
                <TextField
                  name="paymentInstructions"
                  label="Payment instructions"
                  placeholder="Bank, account name and account number"
                  hint="Shown with the reference on every order that awaits payment."
                  multiline
                />
              </FormSection>
            </>
          )}
        </FormScaffold>
      )}
    </RecordLoader>
  );
}
