import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import askPassword from '@inquirer/password';
import { newUserSchema, parseOrRefuse } from '@shelfround/domain';
import { readDatabaseUrl } from '../config.ts';
import { openDatabase } from '../database/data-source.ts';
import { asRefusal } from '../database/errors.ts';
import { UsersService } from '../users/users.service.ts';
import { runCommand } from './run-command.ts';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return askPassword({ message: 'Password:', mask: true });
  return (await text(process.stdin)).replace(/\r?\n.*/s, '');
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: { login: { type: 'string' }, name: { type: 'string' } },
  });
  const { login, name = login } = values;
  if (!login) throw new Error('Usage: npm run create-admin -- --login LOGIN [--name NAME]');

  const database = await openDatabase(readDatabaseUrl());
  const admin = parseOrRefuse(newUserSchema, {
    login,
    name,
    role: 'admin',
    password: await readPassword(),
  });
  await new UsersService(database).create(null, admin).catch((error: unknown) => {
    throw asRefusal(error) ?? error;
  });
  await database.destroy();
  console.log(`Created the admin "${admin.login}".`);
});
