import type { ReactElement } from 'react';

import { createSiteMarker } from '../../components/map/mapFeatures';
import { SiteCard } from '../../components/sites/SiteCard';
import { ListScaffold } from '../../components/ui';
import { useProjects } from '../../hooks/sites/useProjects';
import { useSearch } from '../../hooks/useSearch';
import type { Project } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactElement {
  const { search, term } = useSearch('Project or customer');
  return (
    <ListScaffold<Project>
      title="Projects"
      subtitle="The sites you deliver to"
      search={search}
      query={useProjects(term)}
      getItemKey={({ id }) => id}
      renderItem={(project) => (
        <SiteCard
          marker={createSiteMarker(project)}
          subtitle={project.customer}
          onPress={() => navigation.navigate('ProjectEdit', { projectId: project.id })}
        />
      )}
      empty={{
        icon: 'flag-outline',
        title: 'No projects yet',
        hint: 'Add a site that you deliver to.',
      }}
      addAction={{ label: 'New project', onPress: () => navigation.navigate('ProjectEdit') }}
    />
  );
}
