import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, IconCircle, Sheet, TitleBlock, type IconName } from '../ui';

const FACTS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'map',
    title: 'Dispatch sees your truck',
    subtitle: 'Its position and route show on your company’s map, between trips too.',
  },
  {
    icon: 'flash',
    title: 'Fewer taps',
    subtitle: 'Arrived and Returned are marked for you.',
  },
  {
    icon: 'lock-closed',
    title: 'Also with the screen locked',
    subtitle: 'It continues in the background until you switch it off or sign out.',
  },
];

interface LocationExplanationSheetProps {
  isVisible: boolean;
  plate: string;
  onAccept: () => void;
  onClose: () => void;
}

/** Precedes the system's permission prompt. */
export function LocationExplanationSheet({
  isVisible,
  plate,
  onAccept,
  onClose,
}: LocationExplanationSheetProps): ReactElement {
  function acceptSharing(): void {
    onClose();
    onAccept();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Share your location"
      subtitle={`${plate} has no tracker, so this phone reports where it is.`}
      onClose={onClose}
      footer={<Button label="Continue" onPress={acceptSharing} />}
    >
      {FACTS.map(({ icon, ...text }) => (
        <View key={icon} style={styles.fact}>
          <IconCircle icon={icon} />
          <TitleBlock {...text} />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
