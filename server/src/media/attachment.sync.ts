import {
  attachmentSchema,
  forbidden,
  isOffice,
  mayRemoveAttachment,
  Refusal,
  ROLES,
  type Attachment,
} from '@shelfround/domain';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import type { RecordTypes } from '../sync/record-types.ts';
import { CUSTOMER_SCOPE } from '../customers/customer-access.ts';
import { userScope } from '../sync/scopes.ts';
import { isPulledBy, maySee } from '../sync/visibility.ts';
import { AttachmentEntity } from './attachment.entity.ts';

/** Their files reach the whole company, so only the office adds any. */
const CATALOGUE = ['planogram', 'product'];

function isOwnedBy(ownerTypes: string[]): string {
  return `r."ownerType" = ANY('{${ownerTypes.join()}}'::text[])`;
}

export function attachmentSync(types: RecordTypes): RecordType<Attachment> {
  async function joinOwner(attachment: Attachment, op: OpContext): Promise<void> {
    const { ownerType, ownerId } = attachment;
    const type = types.find('name', ownerType);
    if (type?.keyField !== 'id' || type.entity === AttachmentEntity)
      throw new Refusal('invalid', `Nothing can be attached to "${ownerType}".`, 400);
    if (CATALOGUE.includes(ownerType) && !isOffice(op.caller)) throw forbidden();

    const owner = await op.need(type.entity, ownerId);
    if (!op.overridden && !(await maySee(await op.database(), op.caller, type, ownerId)))
      throw forbidden('You may not see the record that this file belongs to.');
    attachment.customerId =
      ownerType === 'customer' ? ownerId : ((owner.customerId as string | undefined) ?? null);
  }

  return {
    name: 'attachment',
    entity: AttachmentEntity,
    schema: attachmentSchema,
    scopes: [
      CUSTOMER_SCOPE,
      userScope(),
      { sql: `CASE WHEN r."customerId" IS NULL AND ${isOwnedBy(CATALOGUE)} THEN 'company' END` },
    ],
    hiddenWhen(caller) {
      const withheld = types.all.filter((type) => !isPulledBy(type, caller));
      return `${isOwnedBy(withheld.map(({ name }) => name))} AND r."userId" <> '${caller.id}'`;
    },
    closedWhen: `r.deleted OR r.uploaded AND NOT ${isOwnedBy(['customer', ...CATALOGUE])}`,
    writes: {
      roles: { create: ROLES, delete: ROLES },
      createdOnce: true,
      serverFields: ({ caller, payload, stored }) =>
        stored
          ? {}
          : {
              userId: caller.id,
              createdAt: payload.updatedAt,
              storageKey: '',
              uploaded: false,
              deleted: false,
            },
      authorize(attachment, { caller, kind }) {
        if (kind === 'delete' && !mayRemoveAttachment(caller, attachment)) throw forbidden();
      },
      apply: joinOwner,
    },
  };
}
