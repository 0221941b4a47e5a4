import type { ReactElement } from 'react';

import { TankForm } from '../../components/tanks/TankForm';
import { RecordLoader } from '../../components/ui';
import { useTank } from '../../hooks/tanks/useTanks';
import type { ScreenProps } from '../../types/navigation';

function StoredTankForm({ tankId }: { tankId: string }): ReactElement {
  return (
    <RecordLoader title="Edit tank" query={useTank(tankId)}>
      {(tank) => <TankForm tank={tank} />}
    </RecordLoader>
  );
}

export function TankEditScreen({ route }: ScreenProps<'TankEdit'>): ReactElement {
  const tankId = route.params?.tankId;
  return tankId ? <StoredTankForm tankId={tankId} /> : <TankForm />;
}
