import type { ReactElement } from 'react';

import {
  ProjectNameFields,
  projectSchema,
  ProjectSiteFields,
  toProjectInput,
  toProjectValues,
} from '../../components/sites/ProjectFormFields';
import { FormScaffold, FormSection, RecordLoader } from '../../components/ui';
import { useProject, useSaveProject } from '../../hooks/sites/useProjects';
import type { Project } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const EDIT_TITLE = 'Edit project';

function ProjectForm({ project }: { project?: Project }): ReactElement {
  const saveProject = useSaveProject(project);
  return (
    <FormScaffold
      title={project ? EDIT_TITLE : 'New project'}
      subtitle={project?.name}
      submitLabel="Save project"
      successMessage="Project saved"
      initialValues={toProjectValues(project)}
      validationSchema={projectSchema}
      onSubmit={(output) => saveProject(toProjectInput(output))}
    >
      <FormSection title="Project">
        <ProjectNameFields />
      </FormSection>
      <FormSection title="Site">
        <ProjectSiteFields />
      </FormSection>
    </FormScaffold>
  );
}

function StoredProjectForm({ projectId }: { projectId: string }): ReactElement {
  return (
    <RecordLoader title={EDIT_TITLE} query={useProject(projectId)}>
      {(project) => <ProjectForm project={project} />}
    </RecordLoader>
  );
}

export function ProjectEditScreen({ route }: ScreenProps<'ProjectEdit'>): ReactElement {
  const projectId = route.params?.projectId;
  return projectId ? <StoredProjectForm projectId={projectId} /> : <ProjectForm />;
}
