import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {commonStrings} from '../strings/common';
import {createStylesHook, radii, spacing} from '../theme';

const TAB_ICONS = {
  Dashboard: 'chart-donut',
  Activities: 'format-list-checks',
  Courses: 'school-outline',
  Reports: 'file-document-outline',
};

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();

  const selectTab = route => {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom - spacing.sm, 0)}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = commonStrings.tabs[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
            </View>
            <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
}));
