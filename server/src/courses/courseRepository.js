import {splitSearchTerms} from 'cpd-rules';
import {sql} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';

const searchableText = sql`lower(unaccent(concat_ws(' ', courses.title, providers.name, courses.venue_text)))`;

function selectProvider(eb) {
  return jsonBuildObject({
    id: eb.ref('providers.id'),
    name: eb.ref('providers.name'),
    accreditationRef: eb.ref('providers.accreditationRef'),
    partnered: eb.ref('providers.partnered'),
  }).as('provider');
}

function selectBookedCount(eb) {
  return eb
    .selectFrom('bookings')
    .select(eb.fn.countAll().as('count'))
    .whereRef('bookings.courseId', '=', 'courses.id')
    .where('bookings.status', '<>', sql.lit('cancelled'))
    .as('bookedCount');
}

export function createCourseRepository(db) {
  const selectCourses = () =>
    db
      .selectFrom('courses')
      .innerJoin('providers', 'providers.id', 'courses.providerId')
      .selectAll('courses')
      .select(eb => [selectProvider(eb), selectBookedCount(eb)]);

  async function upsertRow(table, row) {
    await db
      .insertInto(table)
      .values(row)
      .onConflict(conflict => conflict.column('id').doUpdateSet(row))
      .execute();
  }

  return {
    findCourse(courseId) {
      return selectCourses().where('courses.id', '=', courseId).executeTakeFirst();
    },

    findCourses(courseIds) {
      return selectCourses()
        .where('courses.id', '=', eb => eb.fn.any(eb.val(courseIds)))
        .execute();
    },

    /** Lists the offered courses that start after `now`, ordered by `(startsAt, id)` and following `cursor`. */
    listUpcomingCourses({now, category, mode, search = '', cursor, limit}) {
      const termConditions = splitSearchTerms(search).map(
        term => sql`strpos(${searchableText}, unaccent(${term})) > 0`,
      );
      return selectCourses()
        .where(sql`courses.published and providers.partnered`)
        .where('courses.startsAt', '>', now)
        .where(eb => eb.and({'courses.category': category, 'courses.mode': mode}))
        .where(eb => eb.and(termConditions))
        .$if(Boolean(cursor), query =>
          query.where(sql`(courses.starts_at, courses.id) > (${cursor.startsAt}, ${cursor.id})`),
        )
        .orderBy('courses.startsAt')
        .orderBy('courses.id')
        .limit(limit)
        .execute();
    },

    /**
     * Serialises the bookings of one course until the transaction ends. Read `bookedCount` in a later statement,
     * because a statement does not see the rows that were committed while it waited for the lock.
     */
    async lockCourse(courseId) {
      await db.selectFrom('courses').select('id').where('id', '=', courseId).forNoKeyUpdate().execute();
    },

    // No route writes these tables. Tests and seed data write them as the provider portal does.
    upsertProvider: provider => upsertRow('providers', provider),
    upsertCourse: course => upsertRow('courses', course),
  };
}
