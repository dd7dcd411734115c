import {Badge, CategoryBadge, VerifiedBadge} from '../components';
import {activityStrings} from '../strings/activities';

/** The category, and whether the activity is verified or manual. */
export function ActivityBadges({activity}) {
  return (
    <>
      <CategoryBadge category={activity.category} />
      {activity.verified && <VerifiedBadge />}
      {activity.source === 'manual' && <Badge label={activityStrings.badges.manual} />}
    </>
  );
}
