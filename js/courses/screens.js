import {BookingsScreen} from './BookingsScreen';
import {CourseDetailScreen} from './CourseDetailScreen';

export const courseScreens = [
  {name: 'CourseDetail', component: CourseDetailScreen},
  {name: 'Bookings', component: BookingsScreen},
];
