import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInForm } from '../../components/session/SignInForm';
import { AppText, Icon } from '../../components/ui';
import { colors, gradients, radii, sizes, spacing } from '../../theme';

const LOGO_SIZE = 96;
/** In a shorter window the logo would push the button out of view. */
const MIN_LOGO_WINDOW_HEIGHT = 640;
/** Keeps the error line and the button visible between the password field and the keyboard. */
const KEYBOARD_OFFSET = sizes.control * 2 + spacing.xl;

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const hasLogoSpace = height / fontScale >= MIN_LOGO_WINDOW_HEIGHT;
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LinearGradient
          colors={gradients.signIn}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.7, y: 1.3 }}
          style={[styles.brand, { paddingTop: insets.top + spacing.xxl }]}
        >
          {hasLogoSpace && (
            <View style={styles.logo}>
              <Icon name="mixer-truck" size={62} color={colors.primary} />
            </View>
          )}
          <AppText variant="display" color="onPrimary">
            Drumway
          </AppText>
          <AppText variant="input" color="onPrimary" align="center">
            Every load, from plant to pour
          </AppText>
        </LinearGradient>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <SignInForm />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.header + spacing.xxl,
  },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  panel: {
    marginTop: -radii.header,
    padding: spacing.xl + spacing.xs,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.surface,
  },
});
