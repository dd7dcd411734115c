import {randomUUID} from 'node:crypto';
import {PDFDocument} from 'pdf-lib';
import {logIn, signUp} from '../../js/api/auth';
import {createFakeServices} from '../fakes';
import {launchPhone} from '../startPhone';
import {createFaultyNetwork} from './faultyNetwork';

/** Launches a signed-out phone whose requests go to the real API. */
async function launchConnectedPhone(baseURL) {
  const services = createFakeServices();
  const network = createFaultyNetwork({baseURL, isOnline: services.connectivity.isOnline});
  const clock = {skewMs: 0};
  const phone = await launchPhone(
    {...services, httpClient: network.httpClient},
    {getNow: () => Date.now() + clock.skewMs},
  );
  return Object.assign(phone, {network, clock});
}

export async function signInPhone(phone, credentials) {
  await phone.session.signIn(await logIn(phone.getState().client, credentials));
}

/** Signs up a new user, and signs `phoneCount` phones in as that user. */
export async function startUserPhones(baseURL, phoneCount) {
  const credentials = {email: `${randomUUID()}@example.com`, password: 'molar-crown-bridge-42'};
  const phones = await Promise.all(Array.from({length: phoneCount}, () => launchConnectedPhone(baseURL)));
  await signUp(phones[0].getState().client, credentials);
  await Promise.all(phones.map(phone => signInPhone(phone, credentials)));
  return {phones, credentials};
}

export async function listServerActivities(phone) {
  const {items} = await phone.getState().client.request({method: 'get', url: '/activities'});
  return items;
}

/** Returns a valid PDF whose bytes are particular to `fileName`, in the form that the fake pickers take. */
export async function buildPdfFile(fileName) {
  const document = await PDFDocument.create();
  document.setTitle(fileName);
  document.addPage().drawText('Certificate of attendance');
  return {fileName, mimeType: 'application/pdf', content: await document.save()};
}
