import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { getParentEndpoints } from '../endpoints';
import { createDevServerServices } from '../server/createDevServerServices';
import { buildActivity } from './activity';
import { FUJISAWA_CODE, seedAreaTotals, seedTown } from './areas';
import { seedComments } from './comments';
import { seedEvents } from './events';
import { seedLogins } from './logins';
import { seedModeration } from './moderation';
import { seedMoney } from './money';
import { seedNotifications } from './notifications';
import { PEOPLE } from './people';
import { seedPrivacy } from './privacy';
import { seedProgress } from './progress';
import { seedRoutines } from './routines';
import { seedMember } from './seedMember';
import { createSeedWriter } from './seedWriter';
import { seedUploads } from './uploads';

async function seedEmulators(): Promise<void> {
  const services = createDevServerServices(getParentEndpoints());
  const writer = createSeedWriter(services);
  const now = services.getNow();
  console.log('Seeding the emulators…');
  // The seed has the current format. On the empty database, this only marks each migration complete.
  await runMigrations(services);

  const activities = PEOPLE.map((person) => seedComments(writer, buildActivity(person, now), now));
  for (const activity of activities) await seedMember(services, writer, activity);
  for (const activity of activities) seedNotifications(writer, activity, now);
  const posts = activities.flatMap((activity) => activity.posts);
  seedAreaTotals(writer, posts);
  await seedUploads(services, posts);

  console.log(`Seeded ${PEOPLE.length} members in ${await writer.commitAll()} documents.`);
  await seedLogins(services);
  await seedEvents(services);
  await seedModeration(services);
  await seedMoney(services);
  await seedPrivacy(services);
  await seedProgress(services);
  await seedTown(services, 'haruka', FUJISAWA_CODE);
  await seedRoutines(services, 'haruka');
}

void seedEmulators();
