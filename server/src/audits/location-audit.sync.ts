import { locationAuditSchema, OFFICE, type LocationAudit } from '@shelfround/domain';
import { CUSTOMER_SCOPE } from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { VISIT_WORK } from '../visits/visit-work.ts';
import { LocationAuditEntity } from './location-audit.entity.ts';

export const locationAuditSync: RecordType<LocationAudit> = {
  name: 'locationAudit',
  entity: LocationAuditEntity,
  schema: locationAuditSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: [],
  askedBy: OFFICE,
  closedWhen: 'true',
  writes: { ...VISIT_WORK, editable: ['place', 'shelfLevel', 'facings'] },
};
