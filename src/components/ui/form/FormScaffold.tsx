import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider, type FormikContextType, type FormikValues } from 'formik';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import { Screen, ScreenFooter } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { screenStyles } from '../layout/ScreenScroll';
import { FormContent } from './FormContent';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useServerForm, type ServerFormOptions } from './useServerForm';

export interface FormProps<Values, Output, Result>
  extends ServerFormOptions<Values, Output, Result>, SubmitButtonProps {
  title: string;
  subtitle?: string;
  children: ReactNode | ((form: FormikContextType<Values>) => ReactNode);
}

interface FormScaffoldProps<Values, Output, Result> extends FormProps<Values, Output, Result> {
  /** Replaces the standard header. */
  header?: ReactNode;
}

/** A child of the form, so that its effects release the guard before the form's onSuccess runs. */
function DiscardGuard({ isEdited }: { isEdited: boolean }): null {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(
    isEdited,
    ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)),
  );
  return null;
}

/** A form screen. Without `onSuccess`, it goes back after a save. */
export function FormScaffold<Values extends FormikValues, Output, Result>({
  title,
  subtitle,
  header,
  submitLabel,
  isDestructive,
  disabledReason,
  children,
  ...formOptions
}: FormScaffoldProps<Values, Output, Result>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const form = useServerForm({
    ...formOptions,
    onSuccess: formOptions.onSuccess ?? (() => navigation.goBack()),
  });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  // The footer moves up with the keyboard, which covers the footer's bottom inset.
  const coveredHeight = Math.max(0, footerHeight - insets.bottom);
  return (
    <FormikProvider value={form}>
      <DiscardGuard isEdited={form.dirty} />
      <Screen>
        {header ?? <ScreenHeader title={title} subtitle={subtitle} />}
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={coveredHeight + spacing.xxl}
          extraKeyboardSpace={-insets.bottom}
          keyboardShouldPersistTaps="handled"
        >
          <FormContent scrollRef={scrollRef} style={screenStyles.content}>
            {typeof children === 'function' ? children(form) : children}
          </FormContent>
        </KeyboardAwareScrollView>
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>
            <SubmitButton
              submitLabel={submitLabel}
              isDestructive={isDestructive}
              disabledReason={disabledReason}
            />
          </ScreenFooter>
        </KeyboardStickyView>
      </Screen>
    </FormikProvider>
  );
}
