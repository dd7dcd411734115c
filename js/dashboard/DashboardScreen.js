import {useNavigation} from '@react-navigation/native';
import {isActivityInRange} from 'cpd-rules';
import {SyncProblemBanner} from '../activities/SyncProblemBanner';
import {ConfirmEmailCard} from '../auth/ConfirmEmailCard';
import {
  ActivityRow,
  Banner,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  ListCard,
  PullToRefresh,
  Screen,
  SectionHeader,
  SkeletonList,
  useIsShortWindow,
} from '../components';
import {EndedBookingCard} from '../courses/EndedBookingCard';
import {NotificationInvitation} from '../reminders/NotificationInvitation';
import {ReminderBanners} from '../reminders/ReminderBanners';
import {UnverifiedCodeCard} from '../scan/UnverifiedCodeCard';
import {commonStrings} from '../strings/common';
import {dashboardStrings} from '../strings/dashboard';
import {useActivities, useHasPulled, useIsFirstPullRunning, useIsOnline, useManualSync} from '../sync';
import {CategoryCard} from './CategoryCard';
import {ClosedCycleCards} from './ClosedCycleCards';
import {DashboardHero} from './DashboardHero';
import {RenewalCard} from './RenewalCard';
import {useCycleProgress} from './useCycleProgress';

const RECENT_ACTIVITY_COUNT = 5;

function LoggingButtons() {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button label={dashboardStrings.scan} icon="qrcode-scan" onPress={() => navigation.navigate('Scan')} />
      <Button
        label={commonStrings.addManually}
        icon="plus"
        variant="tonal"
        onPress={() => navigation.navigate('ActivityForm')}
      />
    </ButtonRow>
  );
}

function EmptyLogbookCard({children}) {
  const hasEarlierActivities = useActivities().length > 0;
  const {title, message, newCycleMessage} = dashboardStrings.empty;
  return (
    <Card>
      <EmptyState
        isCompact
        icon="notebook-plus-outline"
        title={title}
        message={hasEarlierActivities ? newCycleMessage : message}>
        {children}
      </EmptyState>
    </Card>
  );
}

function RecentActivities({cycle}) {
  const navigation = useNavigation();
  const activities = useActivities()
    .filter(activity => isActivityInRange(activity, cycle))
    .slice(0, RECENT_ACTIVITY_COUNT);
  if (activities.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={dashboardStrings.recentActivities}
        actionLabel={dashboardStrings.seeAll}
        onAction={() => navigation.navigate('Activities', {cycleStartDate: cycle.startDate})}
      />
      <ListCard>
        {activities.map(activity => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Until this phone's first complete pull the totals would be too low, so no figure shows. */
function FirstSyncContent({cycle, isFirstPullRunning, onRetry}) {
  return (
    <>
      <LoggingButtons />
      {isFirstPullRunning ? (
        <SkeletonList />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={dashboardStrings.firstSync.unavailableMessage}
          actions={[{label: commonStrings.retry, onPress: onRetry}]}
        />
      )}
      <RecentActivities cycle={cycle} />
    </>
  );
}

/**
 * Any number of cards can apply at once, so only hours at risk and a closed cycle come before the category figures, and
 * only cards with a deadline before the activities.
 */
function OverviewContent({cycle, progress, isOnline}) {
  const isShort = useIsShortWindow();
  const isEmpty = progress.activityCount === 0;
  return (
    <>
      {isEmpty && !isShort ? (
        <EmptyLogbookCard>
          <LoggingButtons />
        </EmptyLogbookCard>
      ) : (
        <LoggingButtons />
      )}
      <SyncProblemBanner />
      <UnverifiedCodeCard />
      <ClosedCycleCards />
      {isEmpty && isShort && <EmptyLogbookCard />}
      <CategoryCard cycle={cycle} progress={progress} />
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={dashboardStrings.offline} />}
      <EndedBookingCard />
      <RenewalCard />
      <ReminderBanners />
      <RecentActivities cycle={cycle} />
      <NotificationInvitation />
      <ConfirmEmailCard />
    </>
  );
}

export function DashboardScreen() {
  const {cycle, progress} = useCycleProgress();
  const hasPulled = useHasPulled();
  const isOnline = useIsOnline();
  const isFirstPullRunning = useIsFirstPullRunning();
  const runManualSync = useManualSync();
  const {loading, unavailable} = dashboardStrings.firstSync;

  return (
    <Screen
      hero={
        <DashboardHero
          cycle={cycle}
          progress={hasPulled ? progress : undefined}
          placeholder={isFirstPullRunning ? loading : unavailable}
        />
      }
      refreshControl={<PullToRefresh isOnHero onRefresh={runManualSync} />}>
      {hasPulled ? (
        <OverviewContent cycle={cycle} progress={progress} isOnline={isOnline} />
      ) : (
        <FirstSyncContent cycle={cycle} isFirstPullRunning={isFirstPullRunning} onRetry={runManualSync} />
      )}
    </Screen>
  );
}
