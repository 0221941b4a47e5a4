import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider, type FormikContextType, type FormikValues } from 'formik';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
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
import { InvalidFramesContext } from './InputFrame';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useServerForm, type ServerFormOptions } from './useServerForm';

/** Keeps the title of the section in view above its first field. */
const ERROR_SCROLL_MARGIN = 72;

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

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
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
  const contentRef = useRef<View>(null);
  const [invalidFrames] = useState(() => new Set<View>());
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    const content = contentRef.current;
    if (form.isSubmitting || !content || invalidFrames.size === 0) return;
    void Promise.all([...invalidFrames].map((frame) => measureTop(frame, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN) }),
    );
  }, [form.isSubmitting, form.submitCount, invalidFrames]);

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
          <View ref={contentRef} collapsable={false} style={screenStyles.content}>
            <InvalidFramesContext value={invalidFrames}>
              {typeof children === 'function' ? children(form) : children}
            </InvalidFramesContext>
          </View>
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
