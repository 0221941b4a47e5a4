import { useState, type ReactElement } from 'react';
import { object } from 'yup';

import { useCompanyPrice, useSaveCompanyPrice } from '../../hooks/topups/usePricing';
import type { CompanyPrice } from '../../types/api';
import { formatMoney } from '../../utils/numberFormat';
import { toNumberInput } from '../../utils/numberInput';
import { FormSheet, MenuRow, NumberField, RowGroup, SectionPlaceholder } from '../ui';
import { priceSchema } from './priceSchema';

const companyPriceSchema = object({ packagePrice: priceSchema });

function describePrice({ packagePrice, defaultPackagePrice, currency }: CompanyPrice): string {
  if (packagePrice !== null) return `${formatMoney(packagePrice, currency)} a truck · own price`;
  if (defaultPackagePrice === null) return 'Not set, so this customer can’t top up';
  return `${formatMoney(defaultPackagePrice, currency)} a truck · default`;
}

export function CompanyPriceCard({ companyId }: { companyId: string }): ReactElement {
  const query = useCompanyPrice(companyId);
  const savePrice = useSaveCompanyPrice(companyId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (query.data === undefined) return <SectionPlaceholder query={query} />;

  const { name, currency, packagePrice, defaultPackagePrice } = query.data;
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="pricetag-outline"
          label="Monthly price"
          description={describePrice(query.data)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <FormSheet
        isVisible={isSheetOpen}
        title="Monthly price"
        subtitle={name}
        initialValues={{ packagePrice: toNumberInput(packagePrice) }}
        validationSchema={companyPriceSchema}
        submitLabel="Save price"
        successMessage="Price saved"
        onSubmit={(values) => savePrice.mutateAsync(values.packagePrice)}
        onClose={() => setIsSheetOpen(false)}
      >
        <NumberField
          name="packagePrice"
          label="Price per truck and month"
          suffix={currency}
          hint={
            defaultPackagePrice === null
              ? 'There is no default price.'
              : `Leave it empty for the default, ${formatMoney(defaultPackagePrice, currency)}.`
          }
          autoFocus
        />
      </FormSheet>
    </>
  );
}
