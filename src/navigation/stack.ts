import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { colors } from '../theme';
import type { RouteParams } from '../types/navigation';

export const Stack = createNativeStackNavigator<RouteParams>();

/** Screens draw their own header with `ScreenHeader`. */
export const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
