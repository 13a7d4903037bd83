import { takeMail } from '../../support/mail';

/** Fills in and sends forms by what they say. Screens lower in the stack are hidden, and not found. */
export function formsOn(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  return {
    button,
    async tap(...names) {
      for (const name of names) await button(name).click();
    },
    async send(values, submit) {
      for (const [name, value] of Object.entries(values))
        await page.getByRole('textbox', { name, exact: true }).fill(value);
      await button(submit).click();
    },
    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
  };
}

export const takeLink = async (catcher, address) =>
  /http\S+code=\d+/.exec((await takeMail(catcher, address)).text)[0];
