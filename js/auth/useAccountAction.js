import {useMutation} from '@tanstack/react-query';
import {getAccountErrorMessage} from './accountErrors';

/** `useMutation` for a request that is sent at once or fails, with the failure's text as `errorMessage`. */
export function useAccountAction(mutationFn, options) {
  const mutation = useMutation({mutationFn, networkMode: 'always', gcTime: 0, ...options});
  return {...mutation, errorMessage: mutation.error ? getAccountErrorMessage(mutation.error) : null};
}
