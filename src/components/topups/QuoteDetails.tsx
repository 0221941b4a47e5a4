import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { TopUpPackage, TopUpQuote } from '../../types/api';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { AppText, DetailRow, FormSection, Notice, RowGroup } from '../ui';
import { PackageField } from './PackageField';

interface QuoteDetailsProps {
  quote: TopUpQuote;
  selectedPackage: TopUpPackage | undefined;
}

/** The packages and the selected one's cost, or the reason why the truck cannot be topped up. */
export function QuoteDetails({ quote, selectedPackage }: QuoteDetailsProps): ReactElement {
  const navigation = useNavigation();
  const { submittedOrderId: orderId, packagePrice, currency } = quote;

  if (orderId !== null) {
    return (
      <Notice
        tone="amber"
        icon="time"
        title="A top-up is already waiting"
        message="This truck can be topped up again once that order is paid or rejected."
        action={{
          label: 'View the order',
          onPress: () => navigation.navigate('TopUpDetail', { orderId }),
        }}
      />
    );
  }
  if (packagePrice === null || selectedPackage === undefined) {
    return (
      <Notice
        icon="pricetag"
        title="No price is set yet"
        message="The service desk sets your company’s monthly price. You can order as soon as it has."
        action={{
          label: 'Ask the service desk',
          onPress: () => navigation.navigate('ServiceChat'),
        }}
      />
    );
  }
  return (
    <>
      <FormSection>
        <PackageField name="months" quote={quote} />
      </FormSection>
      <RowGroup>
        <DetailRow
          label="New expiry"
          value={formatCalendarDate(selectedPackage.newExpiry)}
          tone="green"
        />
        <DetailRow
          label="Price"
          value={`${formatCount(selectedPackage.months, 'month')} × ${formatMoney(packagePrice, currency)}`}
        />
        <DetailRow label="Amount to pay">
          <AppText variant="title">{formatMoney(selectedPackage.amount, currency)}</AppText>
        </DetailRow>
      </RowGroup>
      <AppText variant="caption" color="muted" align="center">
        You pay outside the app. The service is extended when the service desk confirms your
        payment.
      </AppText>
    </>
  );
}
