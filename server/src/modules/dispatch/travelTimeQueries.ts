import { sql, type SQL } from 'drizzle-orm';
import { tasks, trips } from '../../db/schema/dispatch.ts';

const SAMPLED_TASK_COUNT = 5;
const SAMPLED_TRIP_COUNT = 10;

/**
 * A column for a select that joins `tasks`: the median milliseconds from Departed to Arrived of the
 * recent trips on the task's route. It is null without history, and is not computed unless `isNeeded`.
 */
export function selectTravelMs(isNeeded: SQL | undefined): SQL<number | null> {
  return sql`case when ${isNeeded} then (
    select round(1000 * percentile_cont(0.5) within group (order by seconds))
    from (
      select date_part('epoch', past_trip.arrived_at - past_trip.departed_at) as seconds
      from (
        select id, required_at from ${tasks} as past_task
        where past_task.project_id = ${tasks.projectId} and past_task.plant_id = ${tasks.plantId}
          and past_task.status in ('active', 'completed')
        order by past_task.required_at desc limit ${SAMPLED_TASK_COUNT}
      ) as recent_task
      join ${trips} as past_trip on past_trip.task_id = recent_task.id
      where past_trip.arrived_at > past_trip.departed_at
      -- Task by task, so that the older tasks are read only if the sample is not full.
      order by recent_task.required_at desc, past_trip.arrived_at desc limit ${SAMPLED_TRIP_COUNT}
    ) as sample
  ) end`;
}
