import { editorOn } from '../support/estimateEditor';
import { expect, test } from '../support/fixtures';
import { screenOf } from '../support/pages';

test('Acceptance check 2: the editor works out volume, weight and total', async ({
  company,
  openAs,
}) => {
  await company.admin.patch('/rates', { lbsPerCuFt: 9, defaultHourlyRate: 200 });
  const editor = editorOn(await openAs(company.sales, 'estimates/new'));

  await editor.tap('Custom item');
  await expect(editor.field('Item name')).toBeFocused();
  await editor.type({ 'Item name': 'Bed', Quantity: '2', 'Cubic feet each': '60' });
  await editor.tap('Add item');
  await editor.type({
    'Pounds per cu ft': '7',
    'Hourly rate': '150',
    'Estimated hours': '4',
    'Flat fees': '$50',
    Discount: '10%',
  });
  await expect(editor.price).toContainText('120 cu ft');
  await expect(editor.price).toContainText('840 lbs');
  await expect(editor.total).toContainText('$585.00');

  await editor.type({ 'Estimated hours': '1,5', 'Crew size': '2' });
  await expect(editor.price.getByRole('alert')).toContainText('Did you mean 1.5?');
  await expect(editor.total).not.toContainText('$');
});

test('Acceptance check 3: Accept books the next job and leaves the estimate read-only', async ({
  company,
  openAs,
}) => {
  const { id } = await company.sentEstimate();
  const { nextJobNumber } = await company.admin.get('/company');
  const page = await openAs(company.sales, `estimates/${id}`);
  const editor = editorOn(page);

  await editor.tap('Accept', 'Accept and book');
  await expect(screenOf(page)).toContainText(`Booked as job #${nextJobNumber}`);
  await expect(screenOf(page).getByRole('textbox')).toHaveCount(0);
  await expect(editor.button(/^(Accept|Decline|Save)/)).toHaveCount(0);

  const { items: jobs } = await company.sales.get('/jobs');
  expect(jobs).toMatchObject([{ status: 'booked', number: nextJobNumber, itemCount: 3 }]);
  await editor.tap('Open job');
  await expect(page).toHaveURL(`jobs/${jobs[0].id}`);
});
