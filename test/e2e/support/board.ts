export const cardOf = (scope, { number }) =>
  scope.getByRole('button', { name: new RegExp(`^#${number} `) });

export const assignSheetOf = (page, { number }) =>
  page.getByRole('dialog', { name: `Assign job #${number}` });

export const gridOf = (page) => page.getByRole('region', { name: 'Trucks by the hour' });

export const columnOf = (page, name) => page.getByRole('group', { name, exact: true });

export const handleOf = (page, { id }, phase = 'pickup') =>
  page.getByTestId(`handle-${id}/${phase}`);

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where an hour of a truck's column is on the screen. */
export async function spotOf(page, truck, hour) {
  const { x, y, width, height } = await columnOf(page, truck.name).boundingBox();
  return { x: x + width / 2, y: y + (height * hour) / 24 };
}

function pointer({ down, move, up }) {
  let at;
  return {
    async press(point) {
      at = point;
      await down(point);
    },
    /** Sets off slowly, as a hand does. */
    async moveTo({ x, y }) {
      const far = Math.hypot(x - at.x, y - at.y);
      for (const share of [8 / far, 20 / far, 0.5, 1].filter((each) => each <= 1)) {
        await move({ x: at.x + (x - at.x) * share, y: at.y + (y - at.y) * share });
      }
      at = { x, y };
    },
    release: up,
    async drag(from, to) {
      await this.press(from);
      await this.moveTo(to);
      await up();
    },
  };
}

export const mouseOn = ({ mouse }) =>
  pointer({
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  });

/** Real touch input, which the browser itself turns into scrolling wherever the page lets it. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type) => (point) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  return pointer({ down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') });
}
