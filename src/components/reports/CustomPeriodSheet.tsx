import type { ReactElement } from 'react';
import { object, string } from 'yup';

import type { ReportPeriod } from '../../types/api';
import { DateTimeField, FormRow, FormSheet } from '../ui';

const periodSchema = object({
  from: string().required('Choose the first day'),
  to: string().required('Choose the last day'),
});

interface CustomPeriodSheetProps {
  isVisible: boolean;
  initialPeriod: ReportPeriod;
  /** A rejection is shown on the form. */
  onSubmit: (period: ReportPeriod) => Promise<void>;
  onClose: () => void;
}

export function CustomPeriodSheet({
  initialPeriod,
  ...sheetProps
}: CustomPeriodSheetProps): ReactElement {
  return (
    <FormSheet
      {...sheetProps}
      title="Custom period"
      subtitle="Both days are included"
      initialValues={initialPeriod}
      validationSchema={periodSchema}
      submitLabel="Show report"
    >
      <FormRow>
        <DateTimeField name="from" label="First day" mode="date" />
        <DateTimeField name="to" label="Last day" mode="date" />
      </FormRow>
    </FormSheet>
  );
}
