import { useState, type ReactElement } from 'react';

import { AccountCard } from '../../components/desk/AccountCard';
import { AccountSheets, type AccountSelection } from '../../components/desk/AccountSheets';
import { CustomerSummaryCard } from '../../components/desk/CustomerSummaryCard';
import { RatingList } from '../../components/desk/RatingList';
import { CompanyPriceCard } from '../../components/topups/CompanyPriceCard';
import { Button, DetailScaffold, SectionHeader } from '../../components/ui';
import { useCustomerSummary } from '../../hooks/desk/useCustomers';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { ScreenProps } from '../../types/navigation';
import { formatLocalDate } from '../../utils/dateFormat';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactElement {
  const { companyId } = route.params;
  const query = useCustomerSummary(companyId);
  const timeZone = useTimeZone();
  const [selection, setSelection] = useState<AccountSelection>();
  const customer = query.data;
  return (
    <DetailScaffold
      title={customer?.name ?? 'Customer'}
      subtitle={customer && `Customer since ${formatLocalDate(customer.createdAt, timeZone)}`}
      query={query}
      renderFooter={() => (
        // `pop` returns to the conversation if this screen was opened from it.
        <Button
          label="Open conversation"
          icon="chatbubbles"
          onPress={() => navigation.navigate('DeskConversation', { companyId }, { pop: true })}
        />
      )}
    >
      {(summary) => (
        <>
          <CustomerSummaryCard summary={summary} />
          <CompanyPriceCard companyId={companyId} />
          <SectionHeader title="Managers" />
          {summary.managers.map((manager) => (
            <AccountCard key={manager.id} user={manager} onSelect={setSelection} />
          ))}
          <SectionHeader title="Recent ratings" />
          <RatingList ratings={summary.recentRatings} />
          {selection && (
            <AccountSheets key={selection.user.id} {...selection} onChange={setSelection} />
          )}
        </>
      )}
    </DetailScaffold>
  );
}
