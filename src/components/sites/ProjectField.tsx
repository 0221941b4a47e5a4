import { useState, type ReactElement } from 'react';

import { useAllProjects, useSaveProject } from '../../hooks/sites/useProjects';
import type { Project } from '../../types/api';
import {
  FormSheet,
  QuerySelectField,
  useFormField,
  type Option,
  type RecordFieldProps,
} from '../ui';
import {
  ProjectNameFields,
  projectSchema,
  ProjectSiteFields,
  toProjectInput,
  toProjectValues,
} from './ProjectFormFields';

function toOption({ id, name, customer }: Project): Option<string> {
  return { value: id, label: name, description: customer };
}

/** Holds a project's id. "New project" opens a sheet over the form, and selects what it creates. */
export function ProjectField({ label = 'Project', ...fieldProps }: RecordFieldProps): ReactElement {
  const query = useAllProjects();
  const saveProject = useSaveProject();
  const field = useFormField(fieldProps.name, fieldProps.onChange);
  const [isCreating, setIsCreating] = useState(false);
  const [createdProject, setCreatedProject] = useState<Project>();
  return (
    <>
      <QuerySelectField
        {...fieldProps}
        label={label}
        query={query}
        options={query.data?.map(toOption) ?? []}
        extraOption={createdProject && toOption(createdProject)}
        emptyText="No projects yet"
        addAction={{ label: 'New project', onPress: () => setIsCreating(true) }}
      />
      <FormSheet
        isVisible={isCreating}
        title="New project"
        submitLabel="Save project"
        initialValues={toProjectValues()}
        validationSchema={projectSchema}
        onSubmit={(output) => saveProject(toProjectInput(output))}
        onSuccess={(project) => {
          setCreatedProject(project);
          field.onChange(project.id);
        }}
        onClose={() => setIsCreating(false)}
      >
        <ProjectNameFields />
        <ProjectSiteFields />
      </FormSheet>
    </>
  );
}
