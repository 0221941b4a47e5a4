import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useTanks } from '../../../hooks/tanks/useTanks';
import { useTasks } from '../../../hooks/tasks/useTasks';
import { useTopUpOrders } from '../../../hooks/topups/useTopUps';
import { useSearch } from '../../../hooks/useSearch';
import { useVehicles } from '../../../hooks/vehicles/useVehicles';
import { spacing } from '../../../theme';
import type { ReferenceType } from '../../../types/api';
import type { RecordReference } from '../../../types/chat';
import { getTankStatusStyles } from '../../../utils/tanks/tankFormat';
import { taskStatusStyles } from '../../../utils/tasks/taskStatus';
import { topUpStatusStyles } from '../../../utils/topups/topUpStatus';
import { vehicleStatusStyles } from '../../../utils/vehicles/vehicleStatus';
import {
  Divider,
  EmptyState,
  getListItems,
  loadNextPage,
  MenuRow,
  Overlay,
  QueryBoundary,
  SearchField,
  SheetPanel,
  StatusPill,
} from '../../ui';
import type { ListQueryState } from '../../ui/query/queryState';
import { recordTypeStyles } from './recordDescription';

interface ChoicesProps {
  type: ReferenceType;
  search: string | undefined;
  onSelect: (reference: RecordReference) => void;
}

interface ChoiceListProps<Item> extends ChoicesProps {
  query: ListQueryState<Item>;
  describeItem: (item: Item) => {
    title: string;
    description?: string;
    status?: ComponentProps<typeof StatusPill>;
  };
}

function ChoiceList<Item extends { id: string }>({
  type,
  search,
  onSelect,
  query,
  describeItem,
}: ChoiceListProps<Item>): ReactElement {
  const { icon, label } = recordTypeStyles[type];
  const renderChoice = ({ item }: { item: Item }): ReactElement => {
    const { title, description, status } = describeItem(item);
    return (
      <MenuRow
        icon={icon}
        label={title}
        description={description}
        trailing={status && <StatusPill label={status.label} tone={status.tone} />}
        onPress={() => onSelect({ type, id: item.id, title })}
      />
    );
  };
  return (
    <QueryBoundary query={query}>
      {(data) => (
        <FlatList
          data={getListItems(data)}
          keyExtractor={({ id }) => id}
          renderItem={renderChoice}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon={icon}
              title={search ? 'No matches' : `No ${label.toLowerCase()}s yet`}
              hint={search ? 'Try a shorter search.' : 'You can still write about it in a message.'}
            />
          }
          onEndReached={() => loadNextPage(query)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </QueryBoundary>
  );
}

function VehicleChoices(props: ChoicesProps): ReactElement {
  return (
    <ChoiceList
      {...props}
      query={useVehicles('all', props.search)}
      describeItem={(vehicle) => ({
        title: vehicle.plate,
        description: vehicle.driver?.name,
        status: vehicleStatusStyles[vehicle.status],
      })}
    />
  );
}

function TaskChoices(props: ChoicesProps): ReactElement {
  return (
    <ChoiceList
      {...props}
      query={useTasks({ search: props.search })}
      describeItem={(task) => ({
        title: task.code,
        description: `${task.projectName} · ${task.grade}`,
        status: taskStatusStyles[task.status],
      })}
    />
  );
}

function TankChoices(props: ChoicesProps): ReactElement {
  return (
    <ChoiceList
      {...props}
      query={useTanks('all', props.search)}
      describeItem={(tank) => ({
        title: tank.code,
        description: tank.projectName,
        status: getTankStatusStyles(tank)[0],
      })}
    />
  );
}

function TopUpChoices(props: ChoicesProps): ReactElement {
  return (
    <ChoiceList
      {...props}
      query={useTopUpOrders({ search: props.search })}
      describeItem={(order) => ({
        title: order.plate,
        description: `${order.months}-month top-up · ${order.reference}`,
        status: topUpStatusStyles[order.status],
      })}
    />
  );
}

const choicesByType = {
  vehicle: VehicleChoices,
  task: TaskChoices,
  tank: TankChoices,
  topup: TopUpChoices,
};

interface RecordPickerProps {
  /** Undefined while closed. */
  type: ReferenceType | undefined;
  onSelect: (reference: RecordReference) => void;
  onClose: () => void;
}

function PickerPanel({
  type,
  onSelect,
  onClose,
}: RecordPickerProps & { type: ReferenceType }): ReactElement {
  const noun = recordTypeStyles[type].label.toLowerCase();
  const { search, term } = useSearch(`Search ${noun}s`);
  const Choices = choicesByType[type];
  return (
    <SheetPanel
      title={`Attach a ${noun}`}
      subtitle="The service desk sees its live status."
      isFullHeight
      isScrollable={false}
      header={<SearchField {...search} />}
      onClose={onClose}
    >
      <Choices type={type} search={term} onSelect={onSelect} />
    </SheetPanel>
  );
}

export function RecordPicker({ type, ...panelProps }: RecordPickerProps): ReactElement {
  return (
    <Overlay isVisible={type !== undefined}>
      {type && <PickerPanel type={type} {...panelProps} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xl } });
