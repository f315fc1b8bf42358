import { JOB_STATUSES, type Job } from '@service-tracking/domain/jobs/schemas';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { staffOfSameShop } from './accounts';
import { time } from './columns';
import { customerOfSameShop } from './customers';
import { ticketOfSameShop } from './tickets';

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    shopId: uuid().notNull(),
    title: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    assigneeId: uuid().notNull(),
    customerId: uuid(),
    ticketId: uuid(),
    scheduledAt: time().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull(),
    movedAt: json().$type<Job['movedAt']>().notNull(),
  },
  (table) => [
    staffOfSameShop('jobs_assignee', table.shopId, table.assigneeId),
    customerOfSameShop('jobs_customer', table.shopId, table.customerId),
    ticketOfSameShop('jobs_ticket', table.shopId, table.ticketId),
    index('jobs_by_customer').on(table.customerId),
    index('jobs_by_ticket').on(table.ticketId),
    index('jobs_by_time').on(table.shopId, table.scheduledAt, table.id),
    index('jobs_by_assignee').on(table.assigneeId, table.scheduledAt, table.id),
    index('open_jobs')
      .on(table.shopId, table.scheduledAt, table.id)
      .where(sql`status in ('assigned', 'en_route', 'on_site')`),
  ],
);
