import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../../theme';
import { Button, type ButtonAction } from '../controls/Button';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useLiveAnnouncement } from './useLiveAnnouncement';

const defaultIcons: Partial<Record<Tone, IconName>> = {
  amber: 'warning',
  red: 'alert-circle',
  green: 'checkmark-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Square and edge to edge, for use directly under a header. */
  isFullWidth?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'blue',
  icon,
  action,
  secondaryAction,
  isFullWidth,
}: NoticeProps): ReactElement {
  useLiveAnnouncement(tone === 'red' ? message : undefined);
  const buttonProps = {
    variant: 'text',
    size: 'small',
    tone,
    isUnderlined: Boolean(title),
  } as const;
  const actionButton = action && (
    <View style={[styles.actions, title ? styles.actionBelow : styles.actionBeside]}>
      <Button {...action} {...buttonProps} />
      {secondaryAction && <Button {...secondaryAction} {...buttonProps} />}
    </View>
  );
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        isFullWidth && styles.fullWidth,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <View style={title ? styles.topIcon : undefined}>
        <Icon
          name={icon ?? defaultIcons[tone] ?? 'information-circle'}
          size={18}
          color={tones[tone].text}
        />
      </View>
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" tone={tone} weight={title ? 'regular' : 'semibold'}>
          {message}
        </AppText>
        {title ? actionButton : null}
      </View>
      {title ? null : actionButton}
    </View>
  );
}

/** For a refused permission. `message` says what the user loses without it. */
export function PermissionNotice({
  title,
  message,
}: Pick<NoticeProps, 'title' | 'message'>): ReactElement {
  return (
    <Notice
      tone="amber"
      icon="lock-closed"
      title={title}
      message={message}
      action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  fullWidth: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, borderRadius: 0 },
  topIcon: { alignSelf: 'flex-start', marginTop: 1 },
  content: { flex: 1, gap: spacing.xxs },
  actionBeside: { marginVertical: -spacing.sm },
  actions: { flexDirection: 'row' },
  actionBelow: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
