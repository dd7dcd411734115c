export function createBookingRepository(db) {
  const selectBookings = userId => db.selectFrom('bookings').selectAll().where('userId', '=', userId);
  return {
    listBookings(userId) {
      return selectBookings(userId).execute();
    },

    findBooking(userId, bookingId) {
      return selectBookings(userId).where('id', '=', bookingId).executeTakeFirst();
    },

    findBookingForCourse(userId, courseId) {
      return selectBookings(userId).where('courseId', '=', courseId).executeTakeFirst();
    },

    insertBooking(booking) {
      return db.insertInto('bookings').values(booking).returningAll().executeTakeFirstOrThrow();
    },

    updateBooking(userId, bookingId, changes) {
      return db
        .updateTable('bookings')
        .set(changes)
        .where('userId', '=', userId)
        .where('id', '=', bookingId)
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  };
}
