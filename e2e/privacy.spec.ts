import { wifiNetworkId } from '../src/model/network';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const MARK = 'zqmark';
const SUBJECTS = [1, 2, 3, 4].map((number) => ({
  appId: `example.${MARK}app${number}.app`,
  name: `${MARK} name ${number}`,
  host: `api.${MARK}host${number}.example`,
  ip: `203.0.113.${number}`,
}));
const MARKS = new RegExp(
  [MARK, ...SUBJECTS.flatMap(({ ip, name }) => [ip, wifiNetworkId(name)])].join('|'),
  'i',
);
const MESSAGE = 'The map is lovely';

const ONLINE_STEPS = {
  async Shield(screen) {
    await screen.getByRole('switch', { name: 'Hagezi' }).click();
    await expect(screen.getByText(/\b12 domains/)).toBeVisible();
    const refreshed = screen.page().waitForResponse(/manifest\.json$/);
    await screen.getByRole('button', { name: 'Refresh lists' }).click();
    await refreshed;
  },
  async Feedback(screen) {
    await screen.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
    await screen.getByRole('button', { name: 'Send', exact: true }).click();
    await screen.getByRole('button', { name: 'Send feedback' }).click();
  },
};

test('a tour of every screen requests only lists and feedback, and says nothing of the user', async ({
  page,
  context,
  request,
  baseURL,
}) => {
  const own = new URL(baseURL);
  // The context hears of the requests of every frame and worker too.
  const requests = [];
  context.on('request', (sent) => requests.push(sent));
  // Chromium shows the body of a `Request` object only to those who intercept it.
  await context.route(
    ({ origin }) => origin !== own.origin,
    (route) => route.continue(),
  );
  const sockets = [];
  page.on('websocket', (socket) => sockets.push(new URL(socket.url()).host));
  const refused = [];
  context.on(
    'console',
    (line) => /Content Security/.test(line.text()) && refused.push(line.text()),
  );
  await page.reload();

  let charts = 0;
  await tour(
    page,
    async (name, place) => {
      for (const chart of await place.locator('iframe').all()) {
        await chart.contentFrame().locator('svg path').first().waitFor({ state: 'attached' });
        charts += 1;
      }
      await ONLINE_STEPS[name]?.(place);
    },
    SUBJECTS,
  );
  expect(charts).toBeGreaterThanOrEqual(4);
  expect(refused).toEqual([]);

  const sent = requests.map((each) => ({
    method: each.method(),
    url: decodeURIComponent(each.url()),
    headers: each.headers(),
    body: each.postData(),
  }));
  expect(sent.filter((each) => MARKS.test(JSON.stringify(each)))).toEqual([]);
  expect(sockets.filter((host) => host !== own.host)).toEqual([]);

  // What a phone has in the app's bundle. SQLite is loaded by a worker.
  const isBundled = ({ method, url }) => method === 'GET' && new URL(url).origin === own.origin;
  expect(sent.filter(isBundled).some(({ url }) => url.includes('.wasm'))).toBe(true);

  const { config, inboxAddress } = await (await request.get(`/settings/${own.port}.json`)).json();
  const listFile = (name) => ({
    method: 'GET',
    url: expect.stringMatching(`^${config.lists.address}/?${name}$`),
    body: null,
  });
  // The inbox is read by the device panel, which is no part of the app.
  expect(sent.filter((each) => !isBundled(each) && each.url !== inboxAddress)).toMatchObject([
    {
      method: 'POST',
      url: new URL('feedback', config.relayAddress).href,
      body: JSON.stringify({
        topic: 'problem',
        message: MESSAGE,
        replyTo: '',
        appVersion: config.appVersion,
      }),
    },
    listFile('manifest.json'),
    listFile('hagezi-[0-9a-f]{16}.txt'),
    listFile('manifest.json'),
  ]);
});
