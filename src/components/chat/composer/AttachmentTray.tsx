import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import type { ReferenceType } from '../../../types/api';
import type { PhotoOrigin } from '../../../types/dependencies';
import { AppText, IconCircle, Touchable, type IconName } from '../../ui';
import { recordTypeStyles } from '../records/recordDescription';

export type AttachmentSource = PhotoOrigin | ReferenceType;

const sourceStyles: Record<AttachmentSource, { label: string; icon: IconName }> = {
  camera: { label: 'Camera', icon: 'camera' },
  library: { label: 'Photos', icon: 'images' },
  ...recordTypeStyles,
};

const PHOTO_SOURCES: AttachmentSource[] = ['camera', 'library'];
const ALL_SOURCES: AttachmentSource[] = [...PHOTO_SOURCES, 'vehicle', 'task', 'tank', 'topup'];

interface AttachmentTrayProps {
  hasRecords: boolean;
  onSelect: (source: AttachmentSource) => void;
}

export function AttachmentTray({ hasRecords, onSelect }: AttachmentTrayProps): ReactElement {
  return (
    <View style={styles.tray}>
      {(hasRecords ? ALL_SOURCES : PHOTO_SOURCES).map((source) => (
        <Touchable
          key={source}
          aria-label={sourceStyles[source].label}
          onPress={() => onSelect(source)}
          style={styles.source}
        >
          <IconCircle icon={sourceStyles[source].icon} size={44} />
          <AppText variant="small" numberOfLines={1} adjustsFontSizeToFit>
            {sourceStyles[source].label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', paddingVertical: spacing.xs },
  source: { flex: 1, maxWidth: 76, alignItems: 'center', gap: spacing.xs },
});
