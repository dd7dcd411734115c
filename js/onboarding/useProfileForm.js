import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {useToday} from '../services/useToday';
import {useUser} from '../sync';
import {profileSchema, toProfileFormValues} from './profileForm';

/** Returns the react-hook-form instance for the user's profile, starting from `draftValues` when there are any. */
export function useProfileForm(draftValues) {
  const today = useToday();
  const user = useUser();
  return useForm({
    defaultValues: {...toProfileFormValues(user, today), ...draftValues},
    resolver: joiResolver(profileSchema),
    context: {today},
    mode: 'onTouched',
  });
}
