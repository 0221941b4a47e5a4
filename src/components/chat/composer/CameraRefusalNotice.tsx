import type { ReactElement } from 'react';

import { PermissionNotice } from '../../ui';

export function CameraRefusalNotice(): ReactElement {
  return (
    <PermissionNotice
      title="Camera access is off"
      message="You can’t take a photo here, but you can still send one from your library."
    />
  );
}
