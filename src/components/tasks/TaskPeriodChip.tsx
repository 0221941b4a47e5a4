import { useState, type ReactElement } from 'react';

import { useDependencies } from '../../context/dependencies';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatCalendarDay } from '../../utils/dateFormat';
import { TASK_PERIOD_OPTIONS, type TaskPeriod } from '../../utils/tasks/taskPeriod';
import { fromLocalDateTime, toCalendarDate } from '../../utils/timeZone';
import { DropdownChip } from '../ui';

const OPTIONS = [...TASK_PERIOD_OPTIONS, { value: 'date', label: 'Pick a date…' }] as const;

interface TaskPeriodChipProps {
  period: TaskPeriod;
  today: string;
  onChange: (period: TaskPeriod) => void;
}

export function TaskPeriodChip({ period, today, onChange }: TaskPeriodChipProps): ReactElement {
  const { DateTimeInput } = useDependencies();
  const timeZone = useTimeZone();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isDate = typeof period === 'object';
  return (
    <>
      <DropdownChip
        title="Date"
        options={OPTIONS}
        value={isDate ? 'date' : period}
        label={isDate ? formatCalendarDay(period.date, today) : undefined}
        isSelected={period !== 'any'}
        onChange={(value) => (value === 'date' ? setIsPickingDate(true) : onChange(value))}
      />
      <DateTimeInput
        isVisible={isPickingDate}
        mode="date"
        value={fromLocalDateTime(`${isDate ? period.date : today}T12:00`, timeZone)}
        timeZone={timeZone}
        onCancel={() => setIsPickingDate(false)}
        onConfirm={(date) => {
          setIsPickingDate(false);
          onChange({ date: toCalendarDate(date, timeZone) });
        }}
      />
    </>
  );
}
