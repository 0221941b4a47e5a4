import { subDays, subMinutes } from 'date-fns';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../../src/context.ts';
import { getSingleRow, type Database } from '../../../src/db/client.ts';
import { conversations } from '../../../src/db/schema/chat.ts';
import { companies, type CompanyRow } from '../../../src/db/schema/companies.ts';
import { deskSettings, savedReplies } from '../../../src/db/schema/desk.ts';
import { plants } from '../../../src/db/schema/sites.ts';
import { users } from '../../../src/db/schema/users.ts';
import { vehicles } from '../../../src/db/schema/vehicles.ts';
import { addCalendarDays, getLocalDate } from '../../../src/lib/calendar.ts';
import { getConversation } from '../../../src/modules/chat/conversationQueries.ts';
import {
  rateResolution,
  resolveConversation,
} from '../../../src/modules/chat/conversationService.ts';
import { sendMessage } from '../../../src/modules/chat/messageService.ts';
import type { Participant } from '../../../src/modules/chat/participant.ts';
import { advanceReadCursor } from '../../../src/modules/chat/readCursorService.ts';
import type { RecordReference } from '../../../src/modules/chat/recordSchemas.ts';
import { DESK_GRANTS } from '../../../src/modules/users/accountService.ts';
import { seedAccount } from '../accounts.ts';
import { SAMPLE_COMPANY_ID } from '../sampleCompany.ts';
import {
  HARBOR_STEPS,
  NADIA,
  OTHER_CUSTOMERS,
  SAVED_REPLIES,
  THEO,
  type SampleCustomer,
  type SampleStep,
} from './sampleConversations.ts';
import { drawTrackerPhoto } from './trackerPhoto.ts';

async function getParticipant(
  db: Database,
  company: CompanyRow,
  userName: string,
): Promise<Participant> {
  const { id, role } = getSingleRow(await db.select().from(users).where(eq(users.name, userName)));
  return {
    companyId: company.id,
    companyName: company.name,
    userId: id,
    userName,
    isDesk: role === 'desk',
  };
}

async function getVehicleReference(
  db: Database,
  companyId: string,
  plate: string,
): Promise<RecordReference> {
  const rows = await db
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.companyId, companyId), eq(vehicles.plate, plate)));
  return { type: 'vehicle', id: getSingleRow(rows).id };
}

/** Plays the steps through the chat's services, each at its own time in the past. */
async function seedConversation(
  context: ServerContext,
  company: CompanyRow,
  steps: SampleStep[],
): Promise<void> {
  const { db } = context;
  let firstMessageId: string | undefined;
  for (const step of steps) {
    const at = subMinutes(context.getNow(), step.minutesAgo);
    const pastContext = { ...context, getNow: () => at };
    const author = await getParticipant(db, company, step.author);
    const { lastSequence, unratedResolutionId } = await getConversation(context, author);
    await advanceReadCursor(context, author, lastSequence);
    // The desk account in `logins.json` has read whatever a colleague answered.
    if (author.isDesk)
      await advanceReadCursor(context, await getParticipant(db, company, NADIA), lastSequence);

    if (step.isResolution) {
      await resolveConversation(pastContext, author, undefined);
    } else if (step.rating && unratedResolutionId) {
      await rateResolution(pastContext, author, {
        resolutionId: unratedResolutionId,
        rating: step.rating,
        comment: step.text,
      });
    } else {
      const { entity } = await sendMessage(pastContext, author, {
        text: step.text,
        isPrivate: step.isPrivate,
        photo: step.hasPhoto && (await drawTrackerPhoto()),
        replyToId: step.quotesFirstMessage && firstMessageId,
        reference: step.plate ? await getVehicleReference(db, company.id, step.plate) : undefined,
      });
      firstMessageId ??= entity.id;
    }
  }
}

async function seedCustomer(
  db: Database,
  customer: SampleCustomer,
  now: Date,
): Promise<CompanyRow> {
  const { name, timeZone, managerName, vehicleCount } = customer;
  const createdAt = subDays(now, 30 * vehicleCount);
  const company = getSingleRow(
    await db.insert(companies).values({ name, timeZone, createdAt }).returning(),
  );
  const companyId = company.id;
  await seedAccount(
    db,
    { companyId, name: managerName, role: 'manager', tankPermission: true },
    createdAt,
  );
  const plant = getSingleRow(
    await db
      .insert(plants)
      .values({ companyId, name: 'Main Plant', lat: 41, lng: -96 })
      .returning(),
  );
  await db.insert(vehicles).values(
    Array.from({ length: vehicleCount }, (_, index) => ({
      companyId,
      plantId: plant.id,
      plate: `${name.replace(/[^A-Z]/g, '')}-${2_140 + 317 * index}`,
      capacityM3: 10,
      serviceExpiry: addCalendarDays(getLocalDate(now, timeZone), 12 + 40 * index),
      waitingSince: now,
    })),
  );
  return company;
}

/** The desk's settings and saved replies, its other customers, and a conversation with each company. */
export async function seedChat(context: ServerContext): Promise<void> {
  const { db } = context;
  if ((await db.$count(deskSettings)) > 0) return;
  const now = context.getNow();
  const harbor = getSingleRow(
    await db.select().from(companies).where(eq(companies.id, SAMPLE_COMPANY_ID)),
  );

  const openingHours = [1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opensAt: '07:00',
    closesAt: weekday === 6 ? '13:00' : '18:00',
  }));
  await db.insert(deskSettings).values({ timeZone: harbor.timeZone, openingHours });
  await db.insert(savedReplies).values(SAVED_REPLIES);
  await seedAccount(db, { ...DESK_GRANTS, name: THEO }, now);

  await seedConversation(context, harbor, HARBOR_STEPS);
  for (const customer of OTHER_CUSTOMERS) {
    await seedConversation(context, await seedCustomer(db, customer, now), customer.steps);
  }
  // Whoever awaits a reply is unassigned, so that the desk echo answers the test logins.
  await db
    .update(conversations)
    .set({ assigneeId: null })
    .where(isNotNull(conversations.waitingSince));
}
