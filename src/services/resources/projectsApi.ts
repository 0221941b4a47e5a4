import type {
  ListProjectsData,
  NewProjectInput,
  Project,
  ProjectChangesInput,
  ProjectPage,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';

export function fetchProjects(
  client: ApiClient,
  query: ListProjectsData['query'],
): Promise<ProjectPage> {
  return client.get('/projects', query);
}

export function fetchAllProjects(client: ApiClient): Promise<Project[]> {
  return fetchAllPages(client, '/projects');
}

export function fetchProject(client: ApiClient, projectId: string): Promise<Project> {
  return client.get(`/projects/${projectId}`);
}

export function createProject(client: ApiClient, project: NewProjectInput): Promise<Project> {
  return client.post('/projects', project);
}

export function updateProject(
  client: ApiClient,
  projectId: string,
  changes: ProjectChangesInput,
): Promise<Project> {
  return client.patch(`/projects/${projectId}`, changes);
}
