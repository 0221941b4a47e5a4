import {
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  createProject,
  fetchAllProjects,
  fetchProject,
  fetchProjects,
  updateProject,
} from '../../services/resources/projectsApi';
import type { NewProjectInput, Project } from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { useScreenListQuery, useScreenQuery } from '../useScreenQuery';

export function useProjects(search: string | undefined): UseInfiniteQueryResult<Project[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['projects', 'list', search],
    fetchPage: (cursor) => fetchProjects(client, { search, cursor }),
    placeholderData: keepPreviousData,
    meta: { topics: ['projects'], persist: !search },
  });
}

export function useAllProjects(): UseQueryResult<Project[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['projects', 'all'],
    queryFn: () => fetchAllProjects(client),
    meta: { topics: ['projects'] },
  });
}

export function useProject(projectId: string): UseQueryResult<Project> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['projects', 'detail', projectId],
    queryFn: () => fetchProject(client, projectId),
    meta: { topics: ['projects'] },
  });
}

export function useSaveProject(project?: Project): (fields: NewProjectInput) => Promise<Project> {
  return useSaveRecord<Project, NewProjectInput>({
    record: project,
    create: createProject,
    update: updateProject,
    topics: ['projects'],
  });
}
