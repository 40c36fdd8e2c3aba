import { Reflector } from '@nestjs/core';
import { expect, test } from 'vitest';
import { AccessGuard } from './access.guard.ts';

test('a route that names nobody is closed even to an admin', async () => {
  const guard = new AccessGuard(new Reflector(), { identify: async () => ({ role: 'admin' }) });
  const unmarkedRoute = {
    getClass: () => class {},
    getHandler: () => () => 'open',
    switchToHttp: () => ({ getRequest: () => ({ headers: {} }) }),
  };

  await expect(guard.canActivate(unmarkedRoute)).rejects.toMatchObject({ status: 403 });
});
