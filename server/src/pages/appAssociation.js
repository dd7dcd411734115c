import {APP_LINK_PATH} from '../links/linkPurposes.js';

const APPLICATION_ID = 'au.cuspid.logbook';

/** Serves the files by which iOS and Android let the app open emailed links directly. */
export function registerAppAssociationFiles(app, {appleTeamId, androidCertificateFingerprints}) {
  if (appleTeamId) {
    const appIDs = [`${appleTeamId}.${APPLICATION_ID}`];
    app.get('/.well-known/apple-app-site-association', context =>
      context.json({
        applinks: {details: [{appIDs, components: [{'/': APP_LINK_PATH}]}]},
        webcredentials: {apps: appIDs},
      }),
    );
  }
  if (androidCertificateFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    app.get('/.well-known/assetlinks.json', context =>
      context.json([{relation: ['delegate_permission/common.handle_all_urls'], target}]),
    );
  }
}
