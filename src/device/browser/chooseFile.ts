export const chooseFile = (mimeTypes: string[]): Promise<File | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });
