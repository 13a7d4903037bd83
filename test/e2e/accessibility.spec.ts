import { createNewcomer } from '../support/company';
import { fillIn } from '../support/paperwork';
import { getStepTexts } from '../support/stepTexts';
import { tabletFor } from '../support/tablet';
import { createAuditor } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { screenOf, SIZES } from './support/pages';
import { openStep, press } from './support/wizard';

/** A portrait tablet at 200% zoom. */
const ZOOMED = { width: SIZES.tablet.width / 2, height: SIZES.tablet.height / 2 };

const SETTINGS_SECTIONS = [
  'Profile',
  'Security',
  'Connect a device',
  'Team',
  'Trucks',
  'Rates',
  'Cube sheet',
  'Company',
  'Activity log',
  'Your data',
];

/** Opens the app as `person`, with a function to audit a screen and one to audit a sheet. */
async function startAudit(openAs, person, { path = '', viewport = SIZES.wide } = {}) {
  const page = await openAs(person, path, { viewport });
  await expect(screenOf(page).getByRole('heading').first()).toBeVisible();
  const audit = createAuditor(page);

  return {
    page,
    audit,
    /** Navigates through the history API, since a page load for each screen would be slow. */
    async auditScreen(path, expectedText) {
      await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`);
      await expect(screenOf(page)).toContainText(expectedText);
      await audit(path);
    },
    async auditSheet(buttonName) {
      await press(screenOf(page), buttonName);
      await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
      await audit(`Sheet: ${buttonName}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
  };
}

/** Two conflicting jobs with the admin on the crew: one being loaded, one being unloaded. */
async function createJobsUnderWay({ admin, assignedJob }) {
  const pickup = await assignedJob({ crewIds: [admin.id] });
  const delivery = await assignedJob({ crewIds: [admin.id] });
  await tabletFor(admin, pickup).arrive().scan(pickup.items.slice(0, 1)).send();
  await tabletFor(admin, delivery).prepare().finish().atDelivery().arrive().send();
  return { pickup, delivery };
}

test('the signed-out screens are accessible', async ({ openAs }) => {
  const { auditScreen } = await startAudit(openAs, null);
  await auditScreen('sign-in', 'Forgot password?');
  await auditScreen('sign-up', 'Your name');
  await auditScreen('verify?email=noor@example.com', 'Check your e-mail');
  await auditScreen('join', 'Join your team');
  await auditScreen('forgot', 'Forgot password');
  await auditScreen('reset?email=noor@example.com', 'Set a new password');
  await auditScreen('nowhere', 'Nothing here');
});

test('Create Company is accessible', async ({ server, openAs }) => {
  const { auditScreen } = await startAudit(openAs, await createNewcomer(server));
  await auditScreen('create-company', 'Time zone');
});

test('the sales screens are accessible', async ({ company, openAs }) => {
  const job = await company.bookedJob();
  const draft = await company.draftEstimate();
  const { auditScreen, auditSheet } = await startAudit(openAs, company.sales);
  await auditScreen(`customers/${job.customerId}`, `#${job.number}`);
  await auditSheet('New');
  await auditSheet('Import customers');
  await auditScreen('estimates', '$585.00');
  await auditScreen(`estimates/${job.estimateId}`, 'Booked as job');
  await auditScreen(`estimates/${draft.id}`, 'Mark sent');
  await auditSheet('Name fees');
  await auditSheet('Mark sent');
});

test('the service screens are accessible', async ({ company, openAs }) => {
  const { pickup, delivery } = await createJobsUnderWay(company);
  const { auditScreen, auditSheet } = await startAudit(openAs, company.admin);
  await auditScreen('today', '1 of 3 scanned');
  await auditScreen(`jobs/${delivery.id}`, 'Picked up and signed');
  await auditScreen(`jobs/${pickup.id}`, 'Cancel job');
  await auditSheet('Upcoming');
  await auditSheet('Edit job');
  await auditSheet('Edit inventory');
  await auditSheet('Cancel job');
  await auditScreen(`jobs/${pickup.id}/labels`, '1 of 3');
});

test('Dispatch and Reports are accessible', async ({ company, openAs }) => {
  await createJobsUnderWay(company);
  const unassigned = await company.bookedJob();
  const { page, audit, auditScreen, auditSheet } = await startAudit(openAs, company.admin);
  await auditScreen('reports', 'Win rate');
  await auditScreen('dispatch', 'Truck 2');
  await auditSheet(new RegExp(`^#${unassigned.number} `));
  await auditSheet('Plan the day');
  await auditSheet('Days off');
  await page.getByRole('radio', { name: 'Week' }).check();
  await audit('Week view');
});

test('every Settings section is accessible', async ({ company, openAs }) => {
  await company.addTruck();
  const { page, audit } = await startAudit(openAs, company.admin);
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const title of SETTINGS_SECTIONS) {
    await press(screenOf(page), new RegExp(`^${title}`));
    await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    await audit(title);
  }
});

for (const phase of ['pickup', 'delivery']) {
  test(`every step of the ${phase} wizard is accessible`, async ({ company, openAs }) => {
    const job = (await createJobsUnderWay(company))[phase];
    // Most steps are shared, so the two wizards cover the two layouts.
    const viewport = phase === 'pickup' ? SIZES.wide : ZOOMED;
    const { auditScreen } = await startAudit(openAs, company.admin, { viewport });
    for (const [step, expectedText] of getStepTexts(phase)) {
      await auditScreen(`${phase}/${job.id}/${step}`, expectedText);
    }
  });
}

test('the sheets of Item scan are accessible', async ({ company, openAs }) => {
  const job = await company.assignedJob();
  await tabletFor(company.crew, job).arrive().send();
  const { auditSheet } = await startAudit(openAs, company.crew, { path: `pickup/${job.id}/scan` });
  await auditSheet('Type a code');
  await auditSheet('Add items');
  await auditSheet('Show these 2');
  await auditSheet('Not picked up');
  await auditSheet(/^Job timer/);
});

test('the cameras, the condition sheet and the signature pad are accessible', async ({
  company,
  openAs,
}) => {
  const job = await company.assignedJob();
  await fillIn(tabletFor(company.crew, job).arrive().scan(), 'valuation', 'full').send();
  const { page, auditSheet } = await startAudit(openAs, company.crew, {
    path: `pickup/${job.id}/id`,
  });
  await auditSheet('Photograph the front');
  await openStep(page, 'Photos');
  await auditSheet('Photograph item 3, Sofa');
  await auditSheet(/^Condition of item 3/);
  await openStep(page, 'Signatures');
  await auditSheet('Hand to customer');
});

test('the screens with a narrow layout of their own are accessible at 200% zoom', async ({
  company,
  openAs,
}) => {
  const { pickup } = await createJobsUnderWay(company);
  const { auditScreen } = await startAudit(openAs, company.admin, { viewport: ZOOMED });
  await auditScreen('my-jobs', 'Continue Pickup');
  await auditScreen(`jobs/${pickup.id}`, 'Timeline');
  await auditScreen('estimates/new', 'New estimate');
  await auditScreen('dispatch', 'Truck 2');
  await auditScreen('sync', 'Sync now');
});

test('every tab stop of the estimate editor shows a focus ring', async ({ company, openAs }) => {
  const draft = await company.draftEstimate();
  const page = await openAs(company.sales, `estimates/${draft.id}`);
  const lastControl = page.getByRole('button', { name: 'Mark sent' });
  await expect(lastControl).toBeVisible();

  while (!(await lastControl.evaluate((element) => element === document.activeElement))) {
    await page.keyboard.press('Tab');
    const focused = await page.evaluate(() => {
      const element = document.activeElement;
      const { outlineStyle, outlineWidth } = getComputedStyle(element);
      const hasOutline = outlineStyle !== 'none' && outlineWidth !== '0px';
      // A text field's ring is drawn by the box around its input.
      const hasRing = hasOutline || getComputedStyle(element.parentElement).boxShadow !== 'none';
      return { name: element.ariaLabel ?? element.textContent, hasRing };
    });
    expect(focused.hasRing, focused.name).toBe(true);
  }
});
