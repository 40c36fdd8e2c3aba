import { Column } from 'typeorm';

/** An index with this condition holds only what still needs attention. */
export const HAS_UNSEEN_FLAGS = 'NOT "seenFlags" @> flags';

/** The flags that the office has acknowledged. A record that gains another needs attention again. */
export function SeenFlagsColumn(): PropertyDecorator {
  return Column('jsonb', { default: [], select: false });
}
