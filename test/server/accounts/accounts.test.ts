import { onBothStores } from '../onBothStores';
import { joiningTests } from './joining';
import { sessionTests } from './sessions';
import { teamTests } from './team';

onBothStores('accounts', (server) => {
  joiningTests(server);
  teamTests(server);
  sessionTests(server);
});
