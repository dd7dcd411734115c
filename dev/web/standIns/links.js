import {subscribeToEvents} from '../deviceState';

export function openLink(url) {
  window.dispatchEvent(new CustomEvent('linkopen', {detail: url}));
}

export function createLinks(initialUrl) {
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: listener => subscribeToEvents(['linkopen'], event => listener(event.detail)),
  };
}
