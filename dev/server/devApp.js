import {readFileSync} from 'node:fs';
import {Hono} from 'hono';
import {createApp} from '../../server/src/app.js';
import {createFaultSwitches} from './faultSwitches.js';
import {devModules} from './modules/index.js';
import {renderDevPage} from './page/devPage.js';

const STYLESHEET = readFileSync(new URL('page/devPage.css', import.meta.url), 'utf8');

/** Serves the dev page under /dev, and the production app everywhere else, behind the fault switches. */
export function createDevApp({dependencies, mailbox, previewUrl, isMemoryMode}) {
  const api = createApp(dependencies);
  const {switches, applySwitches} = createFaultSwitches();
  const forwardToApi = context => api.fetch(context.req.raw, context.env);
  const listQrCodes = async () =>
    (await Promise.all(devModules.map(module => module.listQrCodes?.(dependencies) ?? []))).flat();
  const app = new Hono();

  app.get('/', context => context.redirect('/dev'));
  app.get('/dev', async context =>
    context.html(
      await renderDevPage({
        switches,
        messages: mailbox.messages,
        qrCodes: await listQrCodes(),
        previewUrl,
        isMemoryMode,
      }),
    ),
  );
  app.get('/dev/page.css', context => context.body(STYLESHEET, 200, {'Content-Type': 'text/css'}));
  app.get('/dev/qr-codes', async context => context.json({items: await listQrCodes()}));

  app.get('/dev/mailbox', context => {
    const recipient = context.req.query('to')?.toLowerCase();
    return context.json({items: mailbox.messages.filter(message => !recipient || message.to === recipient)});
  });
  app.get('/dev/mailbox/:id', context => {
    const message = mailbox.messages.find(({id}) => id === Number(context.req.param('id')));
    return message ? context.html(message.html) : context.notFound();
  });

  app.put('/dev/switches', async context => context.json(Object.assign(switches, await context.req.json())));
  // The dev page's buttons each submit one switch, as JSON.
  app.post('/dev/switches', async context => {
    const {change} = await context.req.parseBody();
    Object.assign(switches, JSON.parse(change));
    return context.redirect('/dev', 303);
  });

  devModules.forEach(module => module.addRoutes?.(app, dependencies));

  // The dev page needs the server's stylesheet whatever the switches say.
  app.get('/page.css', forwardToApi);
  app.all('*', applySwitches, forwardToApi);
  return app;
}
