import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, fonts } from '../../../theme';
import { Button } from '../controls/Button';
import type { Option, OptionValue } from '../controls/option';
import { Overlay } from '../overlay/Overlay';
import { SheetPanel } from '../overlay/Sheet';
import { InputFrame } from './InputFrame';
import { useFormField, type FieldProps } from './useFormField';
import { ValueBox, ValueDisplay, type ChoiceProps } from './ValueBox';

interface PickerBoxProps<Value extends OptionValue> extends ChoiceProps {
  options: readonly Pick<Option<Value>, 'value' | 'label'>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function WheelPanel<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  onClose,
}: PickerBoxProps<Value> & { onClose: () => void }): ReactElement {
  const [index, setIndex] = useState(
    Math.max(
      0,
      options.findIndex((option) => option.value === value),
    ),
  );
  const selectedOption = options[index];
  const confirmSelection = (): void => {
    onClose();
    if (selectedOption) onChange(selectedOption.value);
  };
  return (
    <SheetPanel
      title={label}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label="Done" onPress={confirmSelection} />}
    >
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedOption?.value}
        onValueChange={(_value, nextIndex) => setIndex(nextIndex)}
        itemStyle={styles.wheelItem}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            color={colors.text}
          />
        ))}
      </Picker>
    </SheetPanel>
  );
}

function WheelPicker<Value extends OptionValue>(
  props: PickerBoxProps<Value> & { text?: string },
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueBox {...props} text={props.text} onPress={() => setIsOpen(true)} />
      <Overlay isVisible={isOpen}>
        <WheelPanel {...props} onClose={() => setIsOpen(false)} />
      </Overlay>
    </>
  );
}

/** The system control cannot be styled, so it lies unseen over the field and takes its taps. */
function DialogPicker<Value extends OptionValue>(
  props: PickerBoxProps<Value> & { text?: string },
): ReactElement {
  const {
    label,
    hint,
    error,
    placeholder = 'Choose',
    disabledReason,
    options,
    value,
    text,
    onChange,
  } = props;
  const selectValue = (selectedValue: OptionValue): void => {
    const option = options.find((candidate) => String(candidate.value) === String(selectedValue));
    if (option) onChange(option.value);
  };
  return (
    <InputFrame label={label} hint={disabledReason ?? hint} error={error}>
      <View>
        <View aria-hidden>
          <ValueDisplay {...props} text={text} />
        </View>
        <Picker<OptionValue>
          accessibilityLabel={label}
          prompt={label}
          enabled={!disabledReason}
          selectedValue={text === undefined ? '' : (value ?? '')}
          onValueChange={selectValue}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        >
          {text === undefined && (
            <Picker.Item label={placeholder} value="" color={colors.muted} enabled={false} />
          )}
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
              color={colors.text}
            />
          ))}
        </Picker>
      </View>
    </InputFrame>
  );
}

/** The system picker for a short list: a wheel in a sheet on iOS, and a dialog on Android. */
export function PickerBox<Value extends OptionValue>(props: PickerBoxProps<Value>): ReactElement {
  const text = props.options.find((option) => option.value === props.value)?.label;
  return Platform.OS === 'ios' ? (
    <WheelPicker {...props} text={text} />
  ) : (
    <DialogPicker {...props} text={text} />
  );
}

export function PickerField<Value extends OptionValue>({
  name,
  onChange,
  ...boxProps
}: FieldProps<PickerBoxProps<Value>, Value>): ReactElement {
  return <PickerBox {...boxProps} {...useFormField(name, onChange)} />;
}

const styles = StyleSheet.create({
  wheelItem: { color: colors.text, fontFamily: fonts.regular, fontSize: 20 },
  // Not 0, because TalkBack skips a fully transparent view.
  unseen: { opacity: 0.01, color: colors.transparent },
});
