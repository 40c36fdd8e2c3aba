import { useState } from 'react';

/** A query's data as it first arrived, for a screen that must hold still while it is filled in. */
export function useFirstResult<T>({ data }: { data: T | undefined }): T | undefined {
  const [first, setFirst] = useState(data);
  if (first === undefined && data !== undefined) setFirst(data);
  return first ?? data;
}
