import type { ReactElement } from 'react';

import { AccountCard } from '../../components/desk/AccountCard';
import { RatingList } from '../../components/desk/RatingList';
import { CompanyPriceCard } from '../../components/topups/CompanyPriceCard';
import { Button, DetailRow, DetailScaffold, RowGroup, SectionHeader } from '../../components/ui';
import { useCustomerSummary } from '../../hooks/desk/useCustomers';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { CustomerSummary } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatCalendarDate, formatTime } from '../../utils/dateFormat';
import { getTimeZoneCity, toCalendarDate } from '../../utils/timeZone';

function CustomerFacts({ summary }: { summary: CustomerSummary }): ReactElement {
  const { timeZone, offlineVehicleCount, expiredVehicleCount, submittedTopUpCount } = summary;
  const now = useNow(15_000);
  return (
    <RowGroup>
      <DetailRow
        label="Their time"
        value={`${formatTime(now, timeZone)} · ${getTimeZoneCity(timeZone)}`}
      />
      <DetailRow label="Trucks" value={summary.vehicleCount} />
      <DetailRow
        label="Offline"
        value={offlineVehicleCount}
        tone={offlineVehicleCount > 0 ? 'amber' : undefined}
      />
      <DetailRow
        label="Service expired"
        value={expiredVehicleCount}
        tone={expiredVehicleCount > 0 ? 'red' : undefined}
      />
      <DetailRow
        label="Top-ups to confirm"
        value={submittedTopUpCount}
        tone={submittedTopUpCount > 0 ? 'amber' : undefined}
      />
    </RowGroup>
  );
}

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactElement {
  const { companyId } = route.params;
  const query = useCustomerSummary(companyId);
  const timeZone = useTimeZone();
  const customer = query.data;
  return (
    <DetailScaffold
      title={customer?.name ?? 'Customer'}
      subtitle={
        customer &&
        `Customer since ${formatCalendarDate(toCalendarDate(customer.createdAt, timeZone))}`
      }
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
          <CustomerFacts summary={summary} />
          <CompanyPriceCard companyId={companyId} />
          <SectionHeader title="Managers" />
          {summary.managers.map((manager) => (
            <AccountCard key={manager.id} user={manager} />
          ))}
          <SectionHeader title="Recent ratings" />
          <RatingList ratings={summary.recentRatings} />
        </>
      )}
    </DetailScaffold>
  );
}
