import {
  checkReadings,
  driverLogEntrySchema,
  forbidden,
  OFFICE,
  SELLERS,
  totalLitres,
  type DriverLogEntry,
} from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { TEAM_SCOPE } from '../users/team.ts';
import { DriverLogEntryEntity } from './driver-log-entry.entity.ts';

export const driverLogEntrySync: RecordType<DriverLogEntry> = {
  name: 'driverLogEntry',
  entity: DriverLogEntryEntity,
  schema: driverLogEntrySchema,
  scopes: [userScope(), TEAM_SCOPE],
  pulledBy: OFFICE,
  closedWhen: 'true',
  writes: {
    roles: { create: SELLERS, update: SELLERS },
    serverFields: ({ caller }) => ({ userId: caller.id }),
    authorize({ userId }, { caller }) {
      if (userId !== caller.id) throw forbidden('This log belongs to another user.');
    },
    apply(entry) {
      checkReadings(entry);
      entry.fuelLitres = totalLitres(entry) ?? entry.fuelLitres;
    },
  },
};
