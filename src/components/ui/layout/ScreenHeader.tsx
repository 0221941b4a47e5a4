import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { SearchField, type SearchFieldProps } from '../controls/SearchField';
import { AppText } from '../display/AppText';

export type HeaderSearch = Pick<SearchFieldProps, 'value' | 'onChange' | 'placeholder'>;

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Between the back button and the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Adds a search button, which replaces the title with a search field. */
  search?: HeaderSearch;
  /** Edge to edge under the title, such as a `ChipRow`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  search,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // Read once: canGoBack describes the whole stack, and turns false while this screen slides out.
  const [canGoBack] = useState(() => navigation.canGoBack());
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {search && (isSearchOpen || search.value !== '') ? (
        <View style={styles.row}>
          <SearchField {...search} autoFocus style={styles.title} />
          <Button
            label="Cancel"
            aria-label="Cancel search"
            variant="text"
            size="small"
            onPress={() => {
              search.onChange('');
              setIsSearchOpen(false);
            }}
          />
        </View>
      ) : (
        <View style={styles.row}>
          {canGoBack && (
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="plain"
              size={48}
              onPress={() => navigation.goBack()}
              style={styles.back}
            />
          )}
          {leading}
          <View style={styles.title}>
            <AppText role="heading" variant="title" numberOfLines={1}>
              {title}
            </AppText>
            {typeof subtitle === 'string' ? (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : (
              subtitle
            )}
          </View>
          {search && (
            <IconButton icon="search" label="Search" onPress={() => setIsSearchOpen(true)} />
          )}
          {actions}
        </View>
      )}
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.xl, marginRight: -spacing.sm },
  title: { flex: 1 },
  below: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
