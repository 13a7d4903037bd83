import { expect } from '@playwright/test';

/** The Estimate Editor as a rep works it. `taps` counts every press; typing is free. */
export function editorOn(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const editor = {
    taps: 0,
    button,
    field,
    date: page.getByLabel('Move date'),
    search: page.getByRole('searchbox', { name: 'Search all items' }),
    total: page.getByRole('status', { name: 'Total' }),
    price: page.getByRole('region', { name: 'Price' }),

    async tap(...names) {
      for (const name of names) await button(name).click();
      editor.taps += names.length;
    },

    async type(values) {
      for (const [name, value] of Object.entries(values)) await field(name).fill(value);
    },

    async addCustomer(details) {
      await editor.tap(/^Customer:/, 'New customer');
      await expect(field('Name')).toBeFocused();
      await editor.type(details);
      await editor.tap('Save');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    async describeMove(date) {
      await editor.date.fill(date);
      await editor.type({
        Origin: '1846 W Roscoe St, Apt 3, Chicago',
        Destination: '612 N Kenilworth Ave, Oak Park',
      });
    },
  };
  return editor;
}
