import { FormikProvider, type FormikValues } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Overlay } from '../overlay/Overlay';
import { SheetPanel } from '../overlay/Sheet';
import { SheetScroll, type SheetScrollHandle } from '../overlay/SheetScroll';
import { FormContent } from './FormContent';
import type { FormProps } from './FormScaffold';
import { SubmitButton } from './SubmitButton';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useServerForm } from './useServerForm';

interface FormPanelProps<Values, Output, Result> extends FormProps<Values, Output, Result> {
  onClose: () => void;
}

export function FormPanel<Values extends FormikValues, Output, Result>({
  title,
  subtitle,
  submitLabel,
  isDestructive,
  disabledReason,
  onClose,
  onSuccess,
  children,
  ...formOptions
}: FormPanelProps<Values, Output, Result>): ReactElement {
  const scrollRef = useRef<SheetScrollHandle>(null);
  const confirmDiscard = useConfirmDiscard();
  const form = useServerForm<Values, Output, Result>({
    ...formOptions,
    onSuccess: (result) => {
      onClose();
      onSuccess?.(result);
    },
  });
  const requestClose = (): void => {
    if (form.isSubmitting) return;
    if (form.dirty) void confirmDiscard(onClose);
    else onClose();
  };
  return (
    <FormikProvider value={form}>
      <SheetPanel
        title={title}
        subtitle={subtitle}
        onClose={requestClose}
        isScrollable={false}
        footer={
          <SubmitButton
            submitLabel={submitLabel}
            isDestructive={isDestructive}
            disabledReason={disabledReason}
          />
        }
      >
        <SheetScroll ref={scrollRef} hasFooter>
          <FormContent scrollRef={scrollRef} style={styles.fields}>
            {typeof children === 'function' ? children(form) : children}
          </FormContent>
        </SheetScroll>
      </SheetPanel>
    </FormikProvider>
  );
}

/** A short form in a sheet. It starts from `initialValues` on each opening, and closes on a save. */
export function FormSheet<Values extends FormikValues, Output, Result>({
  isVisible,
  ...panelProps
}: FormPanelProps<Values, Output, Result> & { isVisible: boolean }): ReactElement {
  return (
    <Overlay isVisible={isVisible}>
      <FormPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
