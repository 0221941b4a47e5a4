import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';
import { Button, type ButtonAction } from '../controls/Button';
import { MenuRow } from '../controls/MenuRow';
import type { Option, OptionValue } from '../controls/option';
import { SearchField } from '../controls/SearchField';
import { EmptyState } from '../display/EmptyState';
import { Icon } from '../display/Icon';
import { Divider } from '../display/RowGroup';
import { Overlay } from './Overlay';
import { SheetPanel } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  /** Shown when `options` is empty. */
  emptyText?: string;
  /** A button under the list, such as "New project". It closes the sheet. */
  footerAction?: ButtonAction;
}

interface OptionPanelProps<Value extends OptionValue> extends OptionListProps<Value> {
  title: string;
  subtitle?: string;
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

function OptionPanel<Value extends OptionValue>({
  title,
  subtitle,
  options,
  value,
  onSelect,
  onClose,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  emptyText = 'Nothing to choose yet',
  footerAction,
}: OptionPanelProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );

  return (
    <SheetPanel
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      isFullHeight={isSearchable}
      isScrollable={false}
      header={
        isSearchable && (
          <SearchField value={searchText} onChange={setSearchText} placeholder="Search" />
        )
      }
      footer={
        footerAction && (
          <Button
            icon="add"
            {...footerAction}
            variant="secondary"
            onPress={() => {
              onClose();
              footerAction.onPress();
            }}
          />
        )
      }
    >
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={footerAction && isSearchable && styles.divided}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={searchTerm ? 'search' : 'file-tray-outline'}
            title={searchTerm ? 'No matches' : emptyText}
          />
        }
        renderItem={({ item: { value: optionValue, ...option } }) => (
          <MenuRow
            {...option}
            isSelected={optionValue === value}
            trailing={
              optionValue === value && (
                <Icon name="checkmark-circle" size={22} color={colors.primary} />
              )
            }
            onPress={() => {
              onClose();
              onSelect(optionValue);
            }}
          />
        )}
      />
    </SheetPanel>
  );
}

export function OptionSheet<Value extends OptionValue>({
  isVisible,
  ...panelProps
}: OptionPanelProps<Value> & { isVisible: boolean }): ReactElement {
  return (
    <Overlay isVisible={isVisible}>
      <OptionPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
