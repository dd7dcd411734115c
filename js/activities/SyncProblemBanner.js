import {useNavigation} from '@react-navigation/native';
import {Banner} from '../components';
import {syncProblemStrings} from '../strings/syncProblems';
import {useSyncProblems} from './useSyncProblems';

/** Leads to rejected changes, activities deleted on another phone and failed uploads; renders nothing without any. */
export function SyncProblemBanner({style}) {
  const navigation = useNavigation();
  const {problemCount} = useSyncProblems();
  if (problemCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      title={syncProblemStrings.bannerTitle(problemCount)}
      message={syncProblemStrings.bannerMessage(problemCount)}
      actions={[{label: syncProblemStrings.review, onPress: () => navigation.navigate('SyncProblems')}]}
      style={style}
    />
  );
}
