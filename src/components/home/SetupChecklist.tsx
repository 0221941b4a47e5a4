import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPermission } from '../../context/session';
import type { HomeSummary } from '../../types/api';
import { MenuRow, RowGroup, SectionHeader, type MenuRowProps } from '../ui';

/** Leads a new company to its first trip, and disappears once every step is done. */
export function SetupChecklist({ setup }: Pick<HomeSummary, 'setup'>): ReactElement | null {
  const navigation = useNavigation();
  const canAddDriver = useHasPermission('manage_users');
  const steps: (MenuRowProps & { isDone: boolean })[] = [
    {
      isDone: setup.hasDriver,
      icon: 'person-add',
      label: 'Add a driver',
      description: 'They mark each stage of a trip',
      disabledReason: canAddDriver ? null : 'Ask a manager to add one',
      onPress: () => navigation.navigate('PersonEdit', { role: 'driver' }),
    },
    {
      isDone: setup.hasVehicle,
      icon: 'mixer-truck',
      label: 'Add a truck',
      description: 'With its capacity and its driver',
      onPress: () => navigation.navigate('VehicleEdit'),
    },
    {
      isDone: setup.hasTask,
      icon: 'clipboard',
      label: 'Add a task',
      description: 'Then send a truck from the board',
      onPress: () => navigation.navigate('TaskEdit'),
    },
  ];
  const remainingSteps = steps.filter((step) => !step.isDone);
  if (remainingSteps.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Get ready to dispatch"
        detail={`${steps.length - remainingSteps.length} of ${steps.length} done`}
      />
      <RowGroup>
        {remainingSteps.map((step) => (
          <MenuRow key={step.label} {...step} />
        ))}
      </RowGroup>
    </>
  );
}
