import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';

/** A themed `RefreshControl` that spins until the promise of `onRefresh` settles. */
export function PullToRefresh({onRefresh, isOnHero = false, ...props}) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={isOnHero ? colors.heroAccent : colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
