import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useRequiredContext } from '../../../context/useRequiredContext';
import { colors, radii, shadows, spacing } from '../../../theme';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { AppText } from '../display/AppText';
import { Backdrop, Overlay, useOverlayProgress } from './Overlay';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);
ConfirmContext.displayName = 'ConfirmContext';

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmRequest): ReactElement {
  const progress = useOverlayProgress();
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  const handleCancel = (): void => onAnswer(false);
  return (
    <>
      <Backdrop onClose={handleCancel} />
      <View style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={handleCancel}
          style={[styles.dialog, appearStyle]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
          </ScrollView>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </Animated.View>
      </View>
    </>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest({
          ...options,
          onAnswer: (isConfirmed) => {
            setRequest(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      <Overlay isVisible={request !== null}>{request && <ConfirmDialog {...request} />}</Overlay>
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { gap: spacing.sm },
});
