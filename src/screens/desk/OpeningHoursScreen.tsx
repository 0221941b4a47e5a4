import type { ReactElement } from 'react';
import { object } from 'yup';

import { TimeZoneField, timeZoneSchema } from '../../components/company/TimeZoneField';
import { OpeningDayFields } from '../../components/desk/OpeningDayFields';
import { Button, FormScaffold, FormSection, RecordLoader, RowGroup } from '../../components/ui';
import { useDeskSettings, useSaveDeskSettings } from '../../hooks/desk/useDeskSettings';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { DeskSettings } from '../../types/api';
import {
  toOpeningDays,
  toOpeningPeriods,
  WEEKDAY_NAMES,
  type OpeningDay,
} from '../../utils/desk/openingHours';

const TITLE = 'Opening hours';

const validationSchema = object({ timeZone: timeZoneSchema });

/** Shown while another open day differs from the first. */
function CopyHoursButton({
  days,
  onChange,
}: {
  days: OpeningDay[];
  onChange: (days: OpeningDay[]) => void;
}): ReactElement | null {
  const [firstPeriod, ...otherPeriods] = toOpeningPeriods(days);
  if (!firstPeriod) return null;
  const { weekday, opensAt, closesAt } = firstPeriod;
  if (otherPeriods.every((period) => period.opensAt === opensAt && period.closesAt === closesAt))
    return null;
  return (
    <Button
      label={`Copy ${WEEKDAY_NAMES[weekday - 1]} to all open days`}
      variant="secondary"
      onPress={() => onChange(days.map((day) => ({ ...day, opensAt, closesAt })))}
    />
  );
}

function OpeningHoursForm({ settings }: { settings: DeskSettings }): ReactElement {
  const saveSettings = useSaveDeskSettings();
  const deviceTimeZone = useTimeZone();
  const hasHours = settings.openingHours.length > 0;
  return (
    <FormScaffold
      title={TITLE}
      submitLabel="Save hours"
      successMessage="Opening hours saved"
      initialValues={{
        timeZone: hasHours ? settings.timeZone : deviceTimeZone,
        days: toOpeningDays(settings.openingHours),
      }}
      validationSchema={validationSchema}
      onSubmit={({ timeZone }, { days }) =>
        saveSettings({ timeZone, openingHours: toOpeningPeriods(days) })
      }
    >
      {({ values, setFieldValue }) => (
        <>
          <FormSection>
            <TimeZoneField
              name="timeZone"
              usage="Outside these hours, customers see when you are back."
            />
          </FormSection>
          <RowGroup>
            {values.days.map((day, index) => (
              <OpeningDayFields key={index} day={day} index={index} />
            ))}
          </RowGroup>
          <CopyHoursButton
            days={values.days}
            onChange={(days) => void setFieldValue('days', days)}
          />
        </>
      )}
    </FormScaffold>
  );
}

export function OpeningHoursScreen(): ReactElement {
  return (
    <RecordLoader title={TITLE} query={useDeskSettings()}>
      {(settings) => <OpeningHoursForm settings={settings} />}
    </RecordLoader>
  );
}
