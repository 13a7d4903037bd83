import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sectionsFor } from '../../src/components/settings/sections';
import { createI18n } from '../../src/localization/createI18n';
import { english } from '../../src/localization/english';
import { linking } from '../../src/navigation/linking';
import { getStepTexts } from '../support/stepTexts';
import { followLink, launchApp, reportLayouts, serveCompany, signIn } from './support/wholeApp';

/** Between them, the two presets draw the rail and the bottom tabs. */
const SIZE = Platform.select({
  ios: { width: 1180, height: 820 },
  android: { width: 390, height: 844 },
});

const { t } = createI18n();
const openedRoutes = new Set();
let company;

beforeAll(async () => void (company = await serveCompany()));
afterAll(() => company.stop());

/** HTTP responses arrive outside act(), and the test renderer has no native scroll views. */
const EXPECTED_LOG_PATTERN = /act\(|animatedRef is not initialized/;

// React logs a crashed screen or a misused prop, so any other log entry fails the test.
const logProblem = jest.fn();
jest.spyOn(console, 'error').mockImplementation(logProblem);
jest.spyOn(console, 'warn').mockImplementation(logProblem);
afterEach(() => {
  const unexpected = logProblem.mock.calls.filter(([text]) => !EXPECTED_LOG_PATTERN.test(text));
  expect(unexpected).toEqual([]);
});

async function openScreen(path, ...expectedTexts) {
  await followLink(path);
  for (const text of expectedTexts) await screen.findAllByText(text);
  await reportLayouts();
  openedRoutes.add(findFocusedRoute(getStateFromPath(`app/${path}`, linking.config)).name);
}

test('the screens for joining open, and a newcomer is asked for a company', async () => {
  await launchApp(company.url, SIZE);
  await openScreen('sign-up', 'Create account');
  await openScreen('verify?email=noor@example.com', 'Check your e-mail');
  await openScreen('join', 'Join your team');
  await openScreen('forgot', 'Forgot password');
  await openScreen('reset?email=noor@example.com', 'Set a new password');
  await openScreen('nowhere', 'Nothing here');
  await openScreen('sign-in', 'Forgot password?');
  await signIn(company.newcomerEmail, company.password);
  await screen.findByText('Create your company');
  await openScreen('create-company', 'Create your company');
});

describe('signed in as an admin', () => {
  beforeEach(async () => {
    await launchApp(company.url, SIZE);
    await signIn(company.adminEmail, company.password);
    await screen.findByText('Needs you');
  });

  test('the office tabs render', async () => {
    const { estimate, jobs } = company;
    await openScreen('today', 'Conflicts', /0 of 3 scanned/);
    await openScreen('customers', 'Elena Vasquez');
    await openScreen(`customers/${jobs.pickup.customerId}`, `#${jobs.pickup.number}`);
    await openScreen('estimates', '$585.00');
    await openScreen(`estimates/${estimate.id}`, 'Mark sent');
    await openScreen('reports', /Win rate/);
    await openScreen('dispatch', /jobs assigned/);
    await screen.findAllByText('Truck 2');
  });

  test('every Settings section and Sync render', async () => {
    for (const { key, words } of sectionsFor({ role: 'admin' })) {
      const [title] = words(t);
      await openScreen(`settings/${key}`);
      await screen.findAllByRole('heading', { name: title });
    }
    await openScreen('sync', 'Sync now');
  });

  test('the job screens and a sheet render', async () => {
    const { pickup, delivery } = company.jobs;
    await openScreen('my-jobs', 'Continue Pickup', 'Ready offline');
    await openScreen(`jobs/${pickup.id}/labels`, '1 of 3');
    await openScreen('jobs', `#${delivery.number}`);
    await openScreen(`jobs/${pickup.id}`, 'Crew arrived');
    fireEvent.press(screen.getByText('Add note'));
    expect(await screen.findByText('Save note')).toBeOnTheScreen();
  });

  test('every step of both wizards renders', async () => {
    for (const [phase, job] of Object.entries(company.jobs)) {
      for (const [step, expectedText] of getStepTexts(phase)) {
        await openScreen(`${phase}/${job.id}/${step}`, expectedText);
      }
    }
  });
});

test('the tests above opened every route', () => {
  expect([...openedRoutes].sort()).toEqual(Object.keys(english.navigation.routes).sort());
});
