import {readFileSync} from 'node:fs';
import {Hono} from 'hono';
import {secureHeaders} from 'hono/secure-headers';
import {emailSchema} from '../auth/authSchemas.js';
import {getClientAddress} from '../http/clientAddress.js';
import {createErrorHandler} from '../http/errorHandler.js';
import {limitBody} from '../http/limitBody.js';
import {APP_LINK_PATH, DELETION_LINK_PATH} from '../links/linkPurposes.js';
import {deleteAccountByLink, findDeletionLink, requestAccountDeletion} from '../users/deletionService.js';
import {registerAppAssociationFiles} from './appAssociation.js';
import {
  DELETION_REQUEST_PATH,
  renderAccountDeletedPage,
  renderDeletionConfirmationPage,
  renderDeletionErrorPage,
  renderDeletionRequestedPage,
  renderDeletionRequestPage,
} from './deletionPages.js';
import {STYLESHEET_PATH} from './layout.js';
import {renderOpenAppPage} from './openAppPage.js';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

// The defaults include `Referrer-Policy: no-referrer`, which keeps a token in the URL out of other requests.
const addSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function disableCaching(context, next) {
  context.header('Cache-Control', 'no-store');
  return next();
}

async function readFormField(context, name) {
  return new URLSearchParams(await context.req.text()).get(name) ?? '';
}

/** The web pages. No GET uses a link or changes anything, because mail scanners fetch the links in an email. */
export function createPages(dependencies, userDataModules) {
  const pages = new Hono();
  pages.onError(
    createErrorHandler(dependencies.logger, (context, {status}) =>
      context.html(renderDeletionErrorPage(status), status),
    ),
  );
  for (const path of [APP_LINK_PATH, DELETION_REQUEST_PATH, DELETION_LINK_PATH]) {
    pages.use(path, addSecurityHeaders, disableCaching, limitBody);
  }
  registerAppAssociationFiles(pages, dependencies.config);

  pages.get(STYLESHEET_PATH, context => context.body(STYLESHEET, 200, {'Content-Type': 'text/css; charset=utf-8'}));

  pages.get(APP_LINK_PATH, context => context.html(renderOpenAppPage(context.req.query('token'))));

  pages.get(DELETION_REQUEST_PATH, context => context.html(renderDeletionRequestPage()));

  pages.post(DELETION_REQUEST_PATH, async context => {
    const enteredEmail = await readFormField(context, 'email');
    const {success, data: email} = emailSchema.safeParse(enteredEmail);
    if (!success) {
      return context.html(renderDeletionRequestPage({email: enteredEmail, isEmailInvalid: true}), 422);
    }
    await requestAccountDeletion(dependencies, email, getClientAddress(context, dependencies.config));
    return context.html(renderDeletionRequestedPage(email));
  });

  pages.get(DELETION_LINK_PATH, async context => {
    const token = context.req.query('token') ?? '';
    const {email} = await findDeletionLink(dependencies, token);
    return context.html(renderDeletionConfirmationPage({email, token}));
  });

  pages.post(DELETION_LINK_PATH, async context => {
    await deleteAccountByLink(dependencies, userDataModules, await readFormField(context, 'token'));
    return context.html(renderAccountDeletedPage());
  });

  return pages;
}
