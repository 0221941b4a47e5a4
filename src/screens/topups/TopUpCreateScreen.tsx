import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { mixed, object, string } from 'yup';

import { QuoteDetails } from '../../components/topups/QuoteDetails';
import { VehicleField } from '../../components/topups/VehicleField';
import { VehiclePrompt } from '../../components/topups/VehiclePrompt';
import { FormScaffold, FormSection, RecordLoader, SectionPlaceholder } from '../../components/ui';
import { useSubmitTopUp, useTopUpQuote } from '../../hooks/topups/useTopUps';
import { useAllVehicles } from '../../hooks/vehicles/useVehicles';
import type { NewTopUpOrderInput, TopUpPackage, TopUpQuote } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New top-up';
const DEFAULT_MONTHS = 12;

const orderSchema = object({
  vehicleId: string().required('Choose a truck'),
  months: mixed<NewTopUpOrderInput['months']>().required(),
});

function getDisabledReason(vehicleId: string, quote: TopUpQuote | undefined): string | null {
  if (!vehicleId) return null;
  if (quote === undefined) return 'Waiting for the price';
  if (quote.submittedOrderId !== null) return 'This truck already has an order';
  return quote.packagePrice === null ? 'A price must be set first' : null;
}

export function TopUpCreateScreen({ navigation, route }: ScreenProps<'TopUpCreate'>): ReactElement {
  const initialVehicleId = route.params?.vehicleId ?? '';
  const [orderId] = useState(randomUUID);
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const vehiclesQuery = useAllVehicles('all');
  const quoteQuery = useTopUpQuote(vehicleId);
  const submitTopUp = useSubmitTopUp();
  const quote = quoteQuery.data;

  const findPackage = (months: number): TopUpPackage | undefined =>
    quote?.packages.find((candidate) => candidate.months === months);

  return (
    <RecordLoader title={TITLE} query={vehiclesQuery}>
      {(vehicles) => (
        <FormScaffold
          title={TITLE}
          initialValues={{ vehicleId: initialVehicleId, months: DEFAULT_MONTHS }}
          validationSchema={orderSchema}
          submitLabel="Submit order"
          disabledReason={getDisabledReason(vehicleId, quote)}
          successMessage="Order submitted"
          onSubmit={(order) =>
            submitTopUp.mutateAsync({
              ...order,
              id: orderId,
              quotedAmount: findPackage(order.months)?.amount,
              quotedCurrency: quote?.currency,
            })
          }
          onSuccess={() => navigation.replace('TopUpDetail', { orderId })}
        >
          {({ values }) => (
            <>
              <FormSection>
                <VehicleField vehicles={vehicles} onChange={setVehicleId} />
              </FormSection>
              {!vehicleId && <VehiclePrompt hasVehicles={vehicles.some(({ active }) => active)} />}
              {vehicleId !== '' && !quote && <SectionPlaceholder query={quoteQuery} />}
              {quote && <QuoteDetails quote={quote} selectedPackage={findPackage(values.months)} />}
            </>
          )}
        </FormScaffold>
      )}
    </RecordLoader>
  );
}
