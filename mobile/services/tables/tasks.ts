import { taskSchema, type Task } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns, searchColumn } from './columns';

export const tasks = sqliteTable(
  'task',
  {
    ...recordColumns,
    ...searchColumn,
    customerId: text(),
    assigneeId: text().notNull(),
    userId: text(),
    title: text().notNull(),
    dueDate: text().notNull(),
    status: text().$type<Task['status']>().notNull(),
  },
  (table) => [index('task_assignee').on(table.assigneeId, table.status)],
);

export const taskType = syncedTable({
  name: 'task',
  schema: taskSchema,
  table: tasks,
  searchFields: ['title'],
  closedWhen: eq(tasks.status, 'done'),
});
