import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { colors, gradients, radii, spacing } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { Icon } from '../display/Icon';

export interface HeaderStat {
  value: string | number;
  label: string;
  onPress?: () => void;
}

interface DashboardHeaderProps {
  /** The line above the title, such as a greeting. */
  overline: string;
  title: string;
  subtitle?: string;
  /** With an avatar the title sits beside it. Without one it is large, on its own row. */
  avatarName?: string;
  /** `IconButton` elements with `variant="inverse"`. */
  actions?: ReactNode;
  stats?: HeaderStat[];
  /** Extra height at the bottom, for a card that overlaps it with a negative margin. */
  overlapHeight?: number;
  children?: ReactNode;
}

function StatTile({ value, label, onPress }: HeaderStat): ReactElement {
  const content = (
    <>
      <AppText variant="title" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="small" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={14} color={colors.onPrimary} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

export function DashboardHeader({
  overline,
  title,
  subtitle,
  avatarName,
  actions,
  stats,
  overlapHeight = 0,
  children,
}: DashboardHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasAvatarSpace = !useIsNarrowScreen();
  const inlineTitleVariant = hasAvatarSpace ? 'title' : 'section';
  const heading = (
    <>
      <AppText
        role="heading"
        variant={avatarName ? inlineTitleVariant : 'figure'}
        color="onPrimary"
        numberOfLines={2}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="bodySmall" color="onPrimary" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <LinearGradient
      colors={gradients.header}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.md, paddingBottom: spacing.xl + overlapHeight },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View>
        <View style={styles.row}>
          {avatarName && hasAvatarSpace ? <Avatar name={avatarName} size={48} isInverse /> : null}
          <View style={styles.text}>
            <AppText variant="bodySmall" color="onPrimary" numberOfLines={2}>
              {overline}
            </AppText>
            {avatarName ? heading : null}
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        {avatarName ? null : heading}
      </View>
      {stats && (
        <View style={styles.actions}>
          {stats.map((stat) => (
            <StatTile key={stat.label} {...stat} />
          ))}
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 14,
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  chevron: { position: 'absolute', top: spacing.lg, right: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.onPrimaryFill,
  },
});
