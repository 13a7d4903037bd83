// A process of its own, since Jest resolves every module as React Native would.
import { createNewcomer, newCompany, PASSWORD } from '../../support/company';
import { startServer } from '../../support/startServer';
import { tabletFor } from '../../support/tablet';

async function serveCompany() {
  const server = await startServer('memory');
  const { admin, assignedJob, draftEstimate } = await newCompany(server);
  const createTablet = async () => tabletFor(admin, await assignedJob({ crewIds: [admin.id] }));

  const newcomer = await createNewcomer(server);

  process.send({
    url: server.url,
    password: PASSWORD,
    adminEmail: admin.email,
    newcomerEmail: newcomer.email,
    estimate: await draftEstimate(),
    jobs: {
      pickup: (await (await createTablet()).arrive().send()).job,
      delivery: (await (await createTablet()).prepare().finish().atDelivery().arrive().send()).job,
    },
  });
}

process.on('disconnect', () => process.exit());
void serveCompany();
