import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

export default async function createTemplateDatabase(project) {
  const templateUrl = getDatabaseUrl(`drumway_test_template_${randomUUID().slice(0, 8)}`);
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
