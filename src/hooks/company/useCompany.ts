import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApiClient } from '../../context/session';
import { fetchTimeZones, setUpCompany, updateCompany } from '../../services/resources/companyApi';
import type { Company, CompanyChangesInput, NewCompanyInput, TimeZone } from '../../types/api';

export function useSetUpCompany(): (company: NewCompanyInput) => Promise<Company> {
  const client = useApiClient();
  const [id] = useState(() => randomUUID());
  return (company) => setUpCompany(client, { ...company, id });
}

export function useUpdateCompany(): (changes: CompanyChangesInput) => Promise<Company> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (changes: CompanyChangesInput) => updateCompany(client, changes),
    meta: { topics: ['company'] },
  }).mutateAsync;
}

export function useTimeZones(): UseQueryResult<TimeZone[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => fetchTimeZones(client),
    staleTime: Infinity,
    meta: { persist: false },
  });
}
