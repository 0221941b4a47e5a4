import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { colors } from '../theme';
import type { ParamsByRoute } from '../types/navigation';

export const Stack = createNativeStackNavigator<ParamsByRoute>();

/** Screens draw their own header with `ScreenHeader`. */
export const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // Since iOS 26, a swipe anywhere goes back by default, which takes drags from maps and sliders.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
