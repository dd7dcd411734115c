import {MODAL_OPTIONS} from '../navigation/ScreenStack';
import {ActivityDetailScreen} from './ActivityDetailScreen';
import {ActivityFormScreen} from './ActivityFormScreen';
import {SyncProblemsScreen} from './SyncProblemsScreen';

export const activityScreens = [
  {name: 'ActivityDetail', component: ActivityDetailScreen},
  {name: 'ActivityForm', component: ActivityFormScreen, options: MODAL_OPTIONS},
  {name: 'SyncProblems', component: SyncProblemsScreen},
];
