import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand } from '../../server/src/commands/run-command.ts';
import { openDatabase } from '../../server/src/database/data-source.ts';
import { createScratchDatabase, dropDatabase } from './postgres.ts';
import { ROOT } from './serverProcess.ts';

/** The statements that would bring a fully migrated database in line with the entities. */
async function missingStatements(): Promise<string[]> {
  const url = await createScratchDatabase();
  try {
    const database = await openDatabase(url);
    const { upQueries } = await database.driver.createSchemaBuilder().log();
    await database.destroy();
    return upQueries.map(({ query }) => query.trim());
  } finally {
    await dropDatabase(url);
  }
}

// With a name, writes that migration. Without one, fails if entities and migrations differ.
await runCommand(async () => {
  const [name] = process.argv.slice(2);
  const statements = await missingStatements();
  if (statements.length === 0) return console.log('The migrations match the entities.');
  if (!name) throw new Error(`The migrations lack:\n${statements.join('\n')}`);

  const time = Date.now();
  const file = `server/src/database/migrations/${time}-${name}.ts`;
  const className = name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase());
  await writeFile(
    join(ROOT, file),
    `import { ForwardMigration } from '../forward-migration.ts';

export class ${className}${time} extends ForwardMigration {
  statements = [
${statements.map((statement) => `    \`${statement}\`,`).join('\n')}
  ];
}
`,
  );
  console.log(`Wrote ${file}. Add noteChanges(table) to it for each new synced table.`);
});
