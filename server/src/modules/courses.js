import {createBookingRepository} from '../bookings/bookingRepository.js';
import {createBookingRoutes} from '../bookings/bookingRoutes.js';
import {createCourseRepository} from '../courses/courseRepository.js';
import {createCourseRoutes} from '../courses/courseRoutes.js';
import {createScanRepository} from '../scans/scanRepository.js';
import {createScanRoutes} from '../scans/scanRoutes.js';

/** @type {import('./index.js').Module} */
export const coursesModule = {
  createRepositories: db => ({
    courses: createCourseRepository(db),
    bookings: createBookingRepository(db),
    scans: createScanRepository(db),
  }),
  createRoutes: dependencies => [
    ...createCourseRoutes(dependencies),
    ...createBookingRoutes(dependencies),
    ...createScanRoutes(dependencies),
  ],
};
